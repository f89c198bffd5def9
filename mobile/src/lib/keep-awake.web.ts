import { useFocusEffect } from 'expo-router';

/** Keeps the display on while this screen is the one in front. */
export function useScreenAwake(): void {
  useFocusEffect(holdWakeLock);
}

function holdWakeLock(): (() => void) | undefined {
  // Browsers offer wake locks only over HTTPS and on localhost.
  if (!('wakeLock' in navigator)) return undefined;
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const release = () => void lock?.then((held) => held?.release());

  // A browser drops the lock whenever the tab is hidden, and may refuse it on a low battery.
  const hold = () => {
    if (document.visibilityState !== 'visible') return;
    release();
    lock = navigator.wakeLock.request('screen').catch(() => undefined);
  };

  hold();
  document.addEventListener('visibilitychange', hold);
  return () => {
    document.removeEventListener('visibilitychange', hold);
    release();
  };
}
