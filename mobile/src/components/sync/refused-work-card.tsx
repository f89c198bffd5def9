import type { Conflict } from '@gainline/shared/conflicts/conflict';
import {
  describeConflict,
  dismissConflict,
  putBack,
} from '@gainline/shared/conflicts/conflict-commands';
import { describeWork } from '@gainline/shared/protocol/describe-work';
import type { Notice } from '@gainline/sync/notices';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useConflicts } from '@/hooks/store/use-conflicts';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { KeptWork } from './kept-work';

const LISTED = 20;

/** What the server did not take or no longer shows, with what the coach entered, until dismissed. */
export function RefusedWorkCard(): ReactElement {
  const notices = useSyncStatus((status) => status.notices);
  const conflicts = useConflicts();
  return (
    <>
      <WorkCard title="Not accepted" count={notices.length}>
        {notices.slice(0, LISTED).map((notice) => (
          <RefusedWork key={notice.id} notice={notice} />
        ))}
      </WorkCard>
      <WorkCard title="Replaced" count={conflicts.length}>
        {conflicts.slice(0, LISTED).map((conflict) => (
          <ReplacedWork key={conflict.id} conflict={conflict} />
        ))}
      </WorkCard>
    </>
  );
}

function WorkCard(props: {
  title: string;
  count: number;
  children: ReactNode;
}): ReactElement | null {
  const { title, count, children } = props;
  if (count === 0) return null;
  return (
    <Card title={`${title} · ${count}`}>
      <Rows>{children}</Rows>
      {count > LISTED && <Text variant="caption">The rest show as you deal with these.</Text>}
    </Card>
  );
}

function RefusedWork({ notice }: { notice: Notice }): ReactElement {
  const engine = useEngine();
  const rows = useRows();
  const { title, details } = describeWork(rows, notice.entries);
  const others = notice.others.map((entries) => describeWork(rows, entries));

  const resend = async (): Promise<void> => {
    const recorded = await engine.resend(notice);
    if (recorded.saved) showToast('Queued again.', 'success');
    else showToast(recorded.message, 'danger');
  };
  const label = notice.status === 'refused' ? 'Resend' : 'Put back';
  const canResend = notice.entries.length > 0 && notice.entries[0]?.op !== 'restore';

  return (
    <KeptWork
      title={others.length > 0 ? `${title}, and ${others.length} more` : title}
      message={notice.message}
      details={[...details, ...others.flatMap((other) => [other.title, ...other.details])]}
      onDismiss={() => engine.dismiss(notice.id)}
      action={canResend ? { label, onPress: resend } : undefined}
    />
  );
}

function ReplacedWork({ conflict }: { conflict: Conflict }): ReactElement {
  const record = useRecord();
  const restore = async (): Promise<void> => {
    if (await record(putBack(conflict))) showToast('Your version is back.', 'success');
  };
  return (
    <KeptWork
      {...describeConflict(useRows(), conflict)}
      onDismiss={() => record(dismissConflict(conflict))}
      action={{ label: 'Put back', onPress: restore }}
    />
  );
}
