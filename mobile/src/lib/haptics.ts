import * as Haptics from 'expo-haptics';

export type HapticKind = 'select' | 'impact' | 'success' | 'error';

const effects: Record<HapticKind, () => Promise<void>> = {
  select: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function haptic(kind: HapticKind): void {
  // The screen shows the same news, so a phone that cannot vibrate loses nothing.
  effects[kind]().catch(() => {});
}
