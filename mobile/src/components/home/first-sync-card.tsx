import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useEngine } from '@/hooks/store/use-engine';
import { useSyncStatus } from '@/hooks/store/use-sync-status';

/** Stands where an empty Home would mislead, while the club's data is still on its way. */
export function FirstSyncCard(): ReactElement {
  const engine = useEngine();
  const { received = 0, remaining = 1 } = useSyncStatus(({ progress }) => progress) ?? {};
  const state = useSyncStatus(({ connection }) => connection.state);
  const isStuck = state !== 'unknown' && state !== 'online';

  return (
    <Card title="Getting your teams ready">
      <ProgressBar label="Download" value={received} max={received + remaining} />
      <Text variant="caption">
        {isStuck
          ? 'The download has paused, so something may be missing here. It carries on once the server can be reached.'
          : 'Downloading what this device needs to work without signal.'}
      </Text>
      {isStuck && <Button variant="quiet" label="Try now" onPress={() => engine.sync()} />}
    </Card>
  );
}
