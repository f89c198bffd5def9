/** What one sync request may hold. Devices stay within these, so an honest queue never sticks. */
export const syncLimits = {
  /** After decompression. */
  bodyBytes: 16 * 1024 * 1024,
  entries: 12_000,
  entriesInGroup: 200,
  partsInEntry: 400,
  mentionedIds: 2_000,
  /** The largest honest entry, a row with every revision that it can hold, has about half. */
  valuesInEntry: 50_000,
  keysInObject: 1_000,
  rowsInPage: 12_000,
  /** A page ends with the row that passes this. */
  bytesInPage: 4 * 1024 * 1024,
  requestsPerMinute: 1_200,
  /** A device learns the server's time over the network, so its stamps may be a little ahead. */
  clockToleranceMs: 2_000,
};
