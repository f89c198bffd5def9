/** With the `u` flag this matches only a surrogate that has no partner. */
const HALF_PAIR = /[\ud800-\udfff]/gu;

/** As `String.prototype.toWellFormed`, which Hermes lacks. The length stays the same. */
export function wellFormed(text: string): string {
  return text.replace(HALF_PAIR, '\ufffd');
}
