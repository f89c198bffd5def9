import type { ReactElement } from 'react';
import { ScreenChrome } from '@/components/ui/screen-chrome';
import { ScreenStack } from './screen-stack';

export function TabStack(): ReactElement {
  return (
    <ScreenChrome aboveTabBar>
      <ScreenStack />
    </ScreenChrome>
  );
}
