import { dayIn } from '@gainline/shared/people/age';
import { programOf } from '@gainline/shared/people/program';
import { progressAt } from '@gainline/shared/progress/record';
import type { ReactElement } from 'react';
import { identityLine } from '@/components/players/identity-line';
import { PlayerName } from '@/components/players/player-name';
import { dateInFull } from '@/components/progress/dates';
import { BandsCard, NextStepCard, RadarCard } from '@/components/progress/progress-cards';
import { NotOnDevice } from '@/components/sync/not-on-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { VStack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { usePrint } from '@/lib/print';
import { reportHtml, type Report } from './report-html';

export function ReportScreen({ sealId }: { sealId: string }): ReactElement {
  const rows = useRows();
  const pending = useUnsentSeals().includes(sealId);
  const historyLoaded = useSyncStatus((status) => status.historyLoaded);
  const seal = rows.get('seals', sealId);
  const progress = seal && progressAt(rows, seal);
  const player = seal && rows.get('players', seal.playerId);
  const program = programOf(rows);

  // Until earlier seasons are read, the report could lack its comparison.
  if (!historyLoaded || !progress || !player || !program) {
    return (
      <NotOnDevice
        title="Report"
        tab="players"
        message="A report needs a sealed evaluation of a player in one of your teams."
      />
    );
  }

  const closedOn = dayIn(program.timeZone, progress.seal.closedAt);
  const report: Report = {
    ...progress,
    pending,
    programName: program.name,
    playerName: player.name,
    identity: identityLine(player, rows.get('teams', player.teamId), closedOn),
    sealedByName: rows.get('users', seal.sealedBy)?.name,
  };
  return <Printable report={report} />;
}

function Printable({ report }: { report: Report }): ReactElement {
  const { seal, playerName, identity, pending } = report;
  const print = usePrint(reportHtml(report));
  const onPrint = () =>
    print().catch(() => showToast('Printing did not start. Try again.', 'danger'));
  return (
    <Screen
      // A browser names the PDF after the title.
      title={`Report for ${playerName}`}
      wordmark
      pinned={
        <VStack gap="xxs">
          <PlayerName name={playerName} />
          <Text variant="caption" align="center">
            {`${identity} · report of ${dateInFull(seal.closedAt)}`}
          </Text>
        </VStack>
      }
      bottomBar={
        <Button grow icon="print-outline" label="Print or save as PDF" onPress={onPrint} />
      }
    >
      {pending && (
        <Banner
          tone="warning"
          message="This seal is pending. It may be refused if a late score has arrived."
        />
      )}
      <RadarCard {...report} />
      {seal.summary.trim() !== '' && (
        <Card title="Summary for the player">
          <Text>{seal.summary}</Text>
        </Card>
      )}
      <NextStepCard {...report} />
      <BandsCard title="Bands" {...report} />
      <Text variant="caption" align="center">
        It prints on one A4 page with every next step, and holds no single coach’s scores or
        comments.
      </Text>
    </Screen>
  );
}
