import type { HapticKind } from './haptics';

const pulsesMs: Record<HapticKind, number[]> = {
  select: [10],
  impact: [40],
  success: [20, 60, 20],
  error: [60, 60, 60],
};

export function haptic(kind: HapticKind): void {
  if ('vibrate' in navigator) navigator.vibrate(pulsesMs[kind]);
}
