/** Stores the app's files in the browser, so that every screen opens with no signal. */
export function keepAppOffline(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch((failure: unknown) =>
      console.warn('Gainline could not be stored for offline use.', failure),
    );
}
