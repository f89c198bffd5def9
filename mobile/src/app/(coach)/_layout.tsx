import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/screen-stack';

export const unstable_settings = { anchor: '(tabs)' };

export default function CoachLayout(): ReactElement {
  return <ScreenStack />;
}
