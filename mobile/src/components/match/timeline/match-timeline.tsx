import { halfNames } from '@gainline/shared/match/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useGoBack } from '@/components/ui/use-go-back';
import { useScreenAwake } from '@/lib/keep-awake';
import type { MatchProps } from '../match-route';
import { ScoreLine } from '../score-line';
import { AddMissedSheet } from './add-missed-sheet';
import { PlayLine } from './play-line';

export function MatchTimeline({ day }: MatchProps): ReactElement {
  useScreenAwake();
  const goBack = useGoBack(`/match/${day.match.id}`);
  const [adding, setAdding] = useState(false);
  const { timeline, status } = day.state;
  return (
    <Screen
      title="Timeline"
      body="list"
      onBack={goBack}
      pinned={<ScoreLine day={day} />}
      bottomBar={
        status !== 'scheduled' && (
          <Button grow icon="add" label="Add what was missed" onPress={() => setAdding(true)} />
        )
      }
    >
      <CardList
        items={[...timeline].reverse()}
        keyOf={(entry) => entry.action.id}
        sectionOf={(entry) => halfNames[entry.half]}
        renderItem={(entry) => <PlayLine day={day} entry={entry} />}
        empty={
          <EmptyState
            icon="list"
            title="Nothing recorded yet"
            message="Scores, subs and cards from every coach’s phone appear here."
            action={{ label: 'Back to the match', onPress: goBack }}
          />
        }
      />
      {adding && <AddMissedSheet day={day} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
