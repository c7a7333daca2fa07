/** A table's entry for a value from the server, which may be newer than this app. */
export const lookUp = <Key extends string, Entry>(
  table: Partial<Record<Key, Entry>>,
  key: Key,
  otherwise: NoInfer<Entry>,
): Entry => table[key] ?? otherwise;
