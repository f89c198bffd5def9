export const isOnHomeScreen = 'standalone' in navigator && navigator.standalone === true;

/** Safari erases a site's storage after seven days away, but not a Home Screen app's. */
export async function askToKeepStorage(): Promise<boolean> {
  // Browsers offer this only over HTTPS and on localhost.
  return (await navigator.storage?.persist().catch(() => false)) || isOnHomeScreen;
}
