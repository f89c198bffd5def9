import type { Player } from '@gainline/shared/people/player';
import { progressAt, sealsOf, type DatedSeal } from '@gainline/shared/progress/record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TakeThread } from '@/components/evaluation/take-thread';
import { AverageTile } from '@/components/progress/average-tile';
import { dateInFull } from '@/components/progress/dates';
import { PillarTrends } from '@/components/progress/pillar-trends';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Rows } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { useTakes } from '@/hooks/evaluation/use-takes';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { UnderWay } from './under-way';

export function HistoryTab({ player }: { player: Player }): ReactElement {
  const rows = useRows();
  const unsent = useUnsentSeals();
  const seals = sealsOf(rows, player.id);
  const progress = seals[0] && progressAt(rows, seals[0]);
  return (
    <>
      {progress && <PillarTrends pillars={progress.pillars} seals={seals} />}
      {seals.length > 0 ? (
        <Card title="Sealed evaluations">
          <Rows>
            {seals.map((seal) => (
              <SealedEntry key={seal.id} seal={seal} pending={unsent.includes(seal.id)} />
            ))}
          </Rows>
        </Card>
      ) : (
        <OnceLoaded>
          <Card>
            <EmptyState
              icon="time-outline"
              title="No history yet"
              message="Every sealed evaluation is kept here, each with its report."
            />
          </Card>
        </OnceLoaded>
      )}
      <UnderWay player={player} />
    </>
  );
}

function SealedEntry({ seal, pending }: { seal: DatedSeal; pending: boolean }): ReactElement {
  const roundName = useRow('windows', seal.id)?.roundName;
  const takes = useTakes(seal);
  const date = dateInFull(seal.closedAt);
  const stage = pending ? 'Seal pending' : seal.publishedAt === null ? 'Sealed' : 'Published';
  return (
    <View>
      <Row
        title={date}
        caption={roundName ? `${roundName} · ${stage}` : stage}
        trailing={<AverageTile seal={seal} />}
        chevron={false}
        onPress={() => router.push(`/evaluation/${seal.id}`)}
        action={
          <IconButton
            icon="print-outline"
            label={`Report of ${date}`}
            onPress={() => router.push(`/report/${seal.id}`)}
          />
        }
      />
      {takes.map((take) => (
        <TakeThread key={take.id} take={take} />
      ))}
    </View>
  );
}
