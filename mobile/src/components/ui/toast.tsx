import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, shadows, type Tone } from '@/constants/colors';
import { columnWidth, radius, space, target } from '@/constants/metrics';
import { toneIcons } from './banner';
import { Icon } from './icon';
import { Text } from './text';

interface Toasts {
  toast?: { message: string; tone: Tone };
  hosts: string[];
}

const useToasts = create<Toasts>(() => ({ hosts: [] }));

const looks = {
  neutral: { fill: colors.dark, shownMs: 3000 },
  success: { fill: colors.brandDeep, shownMs: 3000 },
  warning: { fill: colors.warning, shownMs: 6000 },
  danger: { fill: colors.danger, shownMs: 6000 },
};

/** Shows a passing message in place of any that is showing. */
export function showToast(message: string, tone: Tone = 'neutral'): void {
  useToasts.setState({ toast: { message, tone } });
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
    const timer = setTimeout(
      () => useToasts.setState({ toast: undefined }),
      looks[toast.tone].shownMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View aria-live="polite" style={[styles.host, { top: top + space.xs }]}>
      {toast && (
        <View testID="toast" style={[styles.toast, { backgroundColor: looks[toast.tone].fill }]}>
          <Icon name={toneIcons[toast.tone]} color="inverse" />
          <Text variant="label" color="inverse" style={styles.message}>
            {toast.message}
          </Text>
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
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: columnWidth.form,
    minHeight: target.min,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
