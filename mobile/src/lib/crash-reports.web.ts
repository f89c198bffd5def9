/** The web version sends no reports: Sentry would be the largest part of it. */
export function reportCrash(error: unknown): void {
  console.error(error);
}
