import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScreenChrome, useScreenChrome } from '@/components/ui/screen-chrome';
import { colors } from '@/constants/colors';

const options = {
  headerShown: false,
  freezeOnBlur: true,
  contentStyle: { backgroundColor: colors.page },
};

/** A stack whose screens draw their own headers, and rest while another covers them. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={options} screenLayout={(props) => <Coverable {...props} />} />;
}

function Coverable({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const { covered } = useScreenChrome();
  return <ScreenChrome covered={covered || !isFocused}>{children}</ScreenChrome>;
}
