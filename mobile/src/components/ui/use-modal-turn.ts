import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 120;

let closedAt = -Infinity;

function afterDismissal(task: () => void): ReturnType<typeof setTimeout> | undefined {
  if (Math.abs(Date.now() - closedAt) < DISMISSAL_MS) return setTimeout(task, DISMISSAL_MS);
  task();
}

/**
 * Whether a modal may be shown yet. iOS never shows one that opens while another is closing, and
 * the screen beneath then takes no more taps.
 */
export function useModalTurn(): boolean {
  const [isTurn, setTurn] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const timer = afterDismissal(() => setTurn(true));
    return () => {
      clearTimeout(timer);
      closedAt = Date.now();
    };
  }, []);
  return isTurn;
}
