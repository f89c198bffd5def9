const COUNTER_DIGITS = 8;

/** Uuids that count up from a random start. A backlog of them, and its verdicts, gzip to little. */
export function entryIds(randomId: string): () => string {
  const stem = randomId.slice(0, -COUNTER_DIGITS);
  let count = 0;
  return () => stem + (count++).toString(16).padStart(COUNTER_DIGITS, '0');
}
