import type { Player } from '@gainline/shared/people/player';
import { progressAt, sealsOf } from '@gainline/shared/progress/record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotesCard } from '@/components/notes/notes-card';
import { MakeGoalButton } from '@/components/progress/make-goal-button';
import { BandsCard, NextStepCard, RadarCard } from '@/components/progress/progress-cards';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Banner } from '@/components/ui/banner';
import { BelowTheFold } from '@/components/ui/below-the-fold';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { useRows, useRowsWhere } from '@/hooks/store/use-rows';
import { UnderWay } from './under-way';

export function ProgressTab({ player }: { player: Player }): ReactElement {
  const rows = useRows();
  const [latest] = sealsOf(rows, player.id);
  const progress = latest && progressAt(rows, latest);

  return (
    <>
      <AwaitingAnswer playerId={player.id} />
      {progress ? (
        <>
          <RadarCard {...progress} />
          <NextStepCard {...progress}>
            <MakeGoalButton progress={progress} />
          </NextStepCard>
        </>
      ) : (
        <OnceLoaded>
          <Card>
            <EmptyState
              icon="analytics-outline"
              title="No sealed evaluation yet"
              message="Their bands, radar and next step appear here once an evaluation is sealed."
            />
          </Card>
        </OnceLoaded>
      )}
      <UnderWay player={player} />
      <NotesCard player={player} />
      {progress && (
        <BelowTheFold>
          <BandsCard title="Current bands" {...progress} />
          <Button
            variant="outline"
            icon="print-outline"
            label="One-page report"
            onPress={() => router.push(`/report/${progress.seal.id}`)}
          />
        </BelowTheFold>
      )}
    </>
  );
}

function AwaitingAnswer({ playerId }: { playerId: string }): ReactElement | null {
  const asked = useRowsWhere('requests', 'playerId', playerId).some(
    ({ status }) => status === 'pending',
  );
  const proposed = useRowsWhere('goals', 'playerId', playerId).some(
    ({ status }) => status === 'proposed',
  );
  if (!asked && !proposed) return null;
  return (
    <Banner
      tone="warning"
      icon="flag-outline"
      message={asked ? 'Has asked for an evaluation.' : 'Has proposed a goal.'}
      action={{ label: 'Answer', onPress: () => router.setParams({ tab: 'goals' }) }}
    />
  );
}
