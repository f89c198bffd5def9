import { useNavigation } from 'expo-router';
// The public path also loads the router's animated views, which the web build leaves out.
import { usePreventRemove } from 'expo-router/build/react-navigation/core/usePreventRemove';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** While `active`, asks before its screen is left, by the header, a swipe or the system's Back. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      danger
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
