import { Navigator, useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { Scenes } from './scenes';

/** The router's own stack would draw headers and animation that a browser has no use for. */
export function ScreenStack(): ReactElement {
  return (
    <Navigator>
      <Scenes wrap={wrapScreen} />
    </Navigator>
  );
}

// A group holds a navigator, which would forget its screens if its effects were stopped.
const wrapScreen = (name: string, screen: ReactNode): ReactNode =>
  name.endsWith(')') ? screen : <Coverable>{screen}</Coverable>;

/** A covered screen keeps its state and stops its effects. */
function Coverable({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused();
  return (
    <ScreenChrome covered={covered}>
      <Activity mode={covered ? 'hidden' : 'visible'}>{children}</Activity>
    </ScreenChrome>
  );
}
