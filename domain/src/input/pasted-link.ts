// A browser writes quotes, ">" and an ellipsis as escapes. Our own links escape all their marks.
const STUCK_MARK = /(?:[.,;:!?*)\]}>'"…”’»]|%22|%3E|%C2%BB|%E2%80%(?:99|9D|A6))$/i;
const MAX_STUCK_MARKS = 20;

/** A link without the punctuation of the sentence in which it stood. */
export function withoutStuckPunctuation(link: string): string {
  let clean = link;
  for (let marks = 0; marks < MAX_STUCK_MARKS && STUCK_MARK.test(clean); marks++) {
    clean = clean.replace(STUCK_MARK, "");
  }
  return clean;
}
