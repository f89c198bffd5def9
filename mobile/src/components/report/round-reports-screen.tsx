import { counted } from '@gainline/shared/agenda/when';
import { windowsOfRound } from '@gainline/shared/evaluation/round';
import { isSealed } from '@gainline/shared/evaluation/window';
import { useState, type ReactElement } from 'react';
import { Identity } from '@/components/evaluation/identity';
import { LeftOut } from '@/components/evaluation/left-out';
import { NotOnDevice } from '@/components/sync/not-on-device';
import { CardList } from '@/components/ui/card-list';
import { CheckRow } from '@/components/ui/check-row';
import { toggled } from '@/components/ui/choice';
import { dotted } from '@/components/ui/dotted';
import { Screen } from '@/components/ui/screen';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { PrintButton } from './print-button';
import { reportOf } from './report';

/** A round's reports as one document, a page a player. */
export function RoundReportsScreen({ roundId }: { roundId: string }): ReactElement {
  const rows = useRows();
  const unsent = useUnsentSeals();
  const historyLoaded = useSyncStatus((status) => status.historyLoaded);
  const [unticked, setUnticked] = useState<string[]>([]);
  const windows = windowsOfRound(rows, roundId);
  const reports = windows.flatMap(({ id }) => reportOf(rows, id, unsent.includes(id)) ?? []);
  // Until earlier seasons are read, a report could lack its comparison.
  if (!historyLoaded || reports.length === 0) {
    const message = 'Reports need a round with sealed evaluations, in one of your teams.';
    return <NotOnDevice title="Reports" tab="evaluate" message={message} />;
  }

  const chosen = reports.filter(({ seal }) => !unticked.includes(seal.id));
  const unsealed = windows.filter((window) => !isSealed(window));
  return (
    <Screen
      // A browser names the PDF after the title.
      title={`${windows[0]?.roundName} reports`}
      body="list"
      pinned={
        <Identity caption={`${counted(chosen.length, 'report')} in one document, a page each`} />
      }
      bottomBar={chosen.length > 0 && <PrintButton reports={chosen} />}
    >
      <CardList
        items={reports}
        keyOf={({ seal }) => seal.id}
        header={unsealed.length > 0 && <LeftOut windows={unsealed} why={() => 'Not sealed yet'} />}
        renderItem={({ seal, playerName, identity, pending }) => (
          <CheckRow
            title={playerName}
            caption={dotted(identity, pending && 'seal pending')}
            value={!unticked.includes(seal.id)}
            onChange={() => setUnticked(toggled(unticked, seal.id))}
          />
        )}
      />
    </Screen>
  );
}
