import type { ReactElement } from 'react';
import { PlayerName } from '@/components/players/player-name';
import { dateInFull } from '@/components/progress/dates';
import { BandsCard, NextStepCard, RadarCard } from '@/components/progress/progress-cards';
import { NotOnDevice } from '@/components/sync/not-on-device';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { VStack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { PrintButton } from './print-button';
import { reportOf, type Report } from './report';

export function ReportScreen({ sealId }: { sealId: string }): ReactElement {
  const pending = useUnsentSeals().includes(sealId);
  const historyLoaded = useSyncStatus((status) => status.historyLoaded);
  const report = reportOf(useRows(), sealId, pending);

  // Until earlier seasons are read, the report could lack its comparison.
  if (!historyLoaded || !report) {
    return (
      <NotOnDevice
        title="Report"
        tab="players"
        message="A report needs a sealed evaluation of a player in one of your teams."
      />
    );
  }

  return <Printable report={report} />;
}

function Printable({ report }: { report: Report }): ReactElement {
  const { seal, playerName, identity, pending } = report;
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
      bottomBar={<PrintButton reports={[report]} />}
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
      {report.goals.length > 0 && (
        <Card title="Goals">
          {report.goals.map(({ id, text }) => (
            <Text key={id}>{text}</Text>
          ))}
        </Card>
      )}
      <BandsCard title="Bands" {...report} />
      <Text variant="caption" align="center">
        It prints on one A4 page with every next step, and holds no single coach’s scores or
        comments.
      </Text>
    </Screen>
  );
}
