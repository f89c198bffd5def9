import { Stack, useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { colors } from '@/constants/colors';

const options = {
  headerShown: false,
  freezeOnBlur: true,
  contentStyle: { backgroundColor: colors.page },
};

/** A stack whose screens draw their own headers, and rest while another covers them. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack screenOptions={options} screenLayout={wrapScreen}>
      {children}
    </Stack>
  );
}

function wrapScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  // A group holds a navigator, which would forget its screens if its effects were stopped.
  const isGroup = route.name.endsWith(')');
  return isGroup ? children : <Coverable>{children}</Coverable>;
}

/** Browsers ignore `freezeOnBlur`. There a covered screen keeps its state and stops its effects. */
function Coverable({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused();
  return (
    <ScreenChrome covered={covered}>
      <Activity mode={covered && Platform.OS === 'web' ? 'hidden' : 'visible'}>{children}</Activity>
    </ScreenChrome>
  );
}
