/** SQLite's code, PostgreSQL's, and the file system's for a full disk and a spent quota. */
const CODES = ['SQLITE_FULL', '53100', 'ENOSPC', 'EDQUOT'];

export function isDiskFull(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CODES.includes(String(error.code));
}
