export type ErrorTable = Record<
  string,
  readonly [status: number, english: string, portuguese: string]
>;
export type FieldTable = Record<string, readonly [english: string, portuguese: string]>;
