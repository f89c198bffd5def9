import { Stack, useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/colors';

const options = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

/** A stack whose screens draw their own headers, and rest while another covers them. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack
      screenOptions={{ ...options, freezeOnBlur: true }}
      screenLayout={Platform.OS === 'web' ? restOnWeb : undefined}
    >
      {children}
    </Stack>
  );
}

function restOnWeb({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  // A group holds a navigator, which would forget its screens if its effects were stopped.
  const isGroup = route.name.endsWith(')');
  return isGroup ? children : <ShownWhileFocused>{children}</ShownWhileFocused>;
}

/** Keeps a covered screen's state, but hides it and stops its subscriptions and timers. */
function ShownWhileFocused({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
