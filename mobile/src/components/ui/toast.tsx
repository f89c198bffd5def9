import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, shadows, type Tone } from '@/constants/colors';
import { columnWidth, radius, space, target } from '@/constants/metrics';
import { toneIcons } from './banner';
import { Icon } from './icon';
import { Touchable } from './primitives';
import { Text } from './text';

interface Toasts {
  toast?: { message: string; tone: Tone; undo?: () => unknown };
  hosts: string[];
}

const useToasts = create<Toasts>(() => ({ hosts: [] }));

const looks = {
  neutral: { fill: colors.dark, shownMs: 3000 },
  success: { fill: colors.brandDeep, shownMs: 3000 },
  warning: { fill: colors.warning, shownMs: 6000 },
  danger: { fill: colors.danger, shownMs: 6000 },
};

const UNDO_MS = 8000;

const hide = (): void => useToasts.setState({ toast: undefined });

/** Shows a passing message in place of any that is showing. `undo` gives it an Undo button. */
export function showToast(message: string, tone: Tone = 'neutral', undo?: () => unknown): void {
  useToasts.setState({ toast: { message, tone, undo } });
  AccessibilityInfo.announceForAccessibility(message);
}

/**
 * Draws the toast over the header, clear of bottom bars and the keyboard, and lets taps through.
 * A sheet covers the root's host and so has its own. The newest host draws.
 */
export function ToastHost(): ReactElement {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const toast = useToasts(({ toast, hosts }) => (hosts.at(-1) === id ? toast : undefined));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hide, toast.undo ? UNDO_MS : looks[toast.tone].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const undo = () => {
    hide();
    toast?.undo?.();
  };

  return (
    <View aria-live="polite" style={[styles.host, { top: top + space.xs }]}>
      {toast && (
        <View testID="toast" style={[styles.toast, { backgroundColor: looks[toast.tone].fill }]}>
          <View style={styles.news}>
            <Icon name={toneIcons[toast.tone]} color="inverse" />
            <Text variant="label" color="inverse" style={styles.message}>
              {toast.message}
            </Text>
          </View>
          {toast.undo && (
            <Touchable onPress={undo} style={styles.undo}>
              <Text variant="strong" color="inverse">
                Undo
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: columnWidth.form,
    minHeight: target.min,
    borderRadius: radius.md,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  news: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  undo: { justifyContent: 'center', paddingHorizontal: space.md },
});
