import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/screen-stack';
import { PlayerGate } from '@/components/pathway/player-gate';

export default function PlayerLayout(): ReactElement {
  return (
    <PlayerGate>
      <ScreenStack />
    </PlayerGate>
  );
}
