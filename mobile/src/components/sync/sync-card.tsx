import { describeWork } from '@gainline/shared/protocol/describe-work';
import type { WaitingWork } from '@gainline/sync/outbox';
import type { Connection } from '@gainline/sync/sender';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState, type ReactElement } from 'react';
import { isCertificateFault, UNTRUSTED } from '@/api/unreachable';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { useServerNow } from '@/hooks/store/use-server-now';
import { useSyncStatus, useWaitingWork } from '@/hooks/store/use-sync-status';

const LISTED = 20;

function troubleWith(connection: Connection): string | undefined {
  const retrying = 'Gainline keeps trying by itself.';
  if (connection.state === 'outdated') return connection.message;
  if (connection.state === 'failing')
    return `${connection.message ?? 'The last try failed.'} ${retrying}`;
  if (connection.state !== 'offline') return undefined;
  return isCertificateFault(connection.cause)
    ? UNTRUSTED
    : `The server cannot be reached. ${retrying}`;
}

function lastSynced(syncedAt: number | null, now: number): string {
  if (syncedAt === null) return 'Not synced yet';
  if (now - syncedAt < 60_000) return 'Last synced just now';
  return `Last synced ${formatDistanceStrict(syncedAt, now, { addSuffix: true })}`;
}

export function SyncCard(): ReactElement {
  const engine = useEngine();
  const waiting = useWaitingWork();
  const syncedAt = useSyncStatus((status) => status.syncedAt);
  const connection = useSyncStatus((status) => status.connection);
  const unreadable = useSyncStatus((status) => status.unreadable);
  const skippedRows = useSyncStatus((status) => status.skippedRows);
  const now = useServerNow(30_000);
  const [busy, setBusy] = useState(false);
  const trouble = troubleWith(connection);

  const syncNow = (): void => {
    setBusy(true);
    void engine.sync().then(() => setBusy(false));
  };

  return (
    <Card title="Sync">
      <Rows>
        <Row
          icon={waiting.length > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
          title={
            waiting.length > 0 ? `${waiting.length} waiting to sync` : 'Nothing waiting to sync'
          }
          caption={lastSynced(syncedAt, now)}
        />
        {waiting.slice(0, LISTED).map((work) => (
          <WaitingRow key={work.id} work={work} />
        ))}
      </Rows>
      {waiting.length > LISTED && (
        <Text variant="caption">And {waiting.length - LISTED} more.</Text>
      )}
      {trouble && <Banner tone="warning" message={trouble} />}
      {unreadable > 0 && (
        <Banner
          tone="danger"
          message={`${unreadable} saved on this device cannot be read. Gainline has left them in place, and reads them again each time it opens.`}
        />
      )}
      {skippedRows > 0 && (
        <Banner
          tone="warning"
          message="This version of the app cannot read some of the program's records. Update it, and they will appear."
        />
      )}
      <Button
        variant="quiet"
        icon="refresh"
        label={waiting.length > 0 ? 'Retry now' : 'Sync now'}
        busy={busy}
        onPress={syncNow}
      />
    </Card>
  );
}

function WaitingRow({ work }: { work: WaitingWork }): ReactElement {
  const rows = useRows();
  const failed = work.status === 'failed';
  return (
    <Row
      title={describeWork(rows, work.entries).title}
      caption={failed ? `Tried ${work.attempts} times, and still trying` : undefined}
      trailing={
        <Badge label={failed ? 'Failed' : 'Waiting'} tone={failed ? 'danger' : 'neutral'} />
      }
    />
  );
}
