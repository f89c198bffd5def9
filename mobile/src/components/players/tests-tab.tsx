import { testKey } from '@gainline/shared/fitness/fitness-test';
import { joinedResultsOf, seriesOf } from '@gainline/shared/fitness/test-series';
import type { Player } from '@gainline/shared/people/player';
import { useState, type ReactElement } from 'react';
import { ResultSheet, type ResultSheetStart } from '@/components/fitness/result-sheet';
import { SeriesCard } from '@/components/fitness/series-card';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useRows } from '@/hooks/store/use-rows';

export function TestsTab({ player }: { player: Player }): ReactElement {
  const rows = useRows();
  const tests = seriesOf(joinedResultsOf(rows, player.id));
  const [sheet, setSheet] = useState<ResultSheetStart>();
  const add = { label: 'Add test result', icon: 'add', onPress: () => setSheet({}) } as const;

  return (
    <>
      {tests.map((test) => (
        <SeriesCard
          key={testKey(test)}
          series={test}
          onOpen={(id) => setSheet({ test, result: rows.get('testResults', id) })}
          action={{
            label: 'Add',
            icon: 'add',
            spokenLabel: `Add a result for ${test.name}`,
            onPress: () => setSheet({ test }),
          }}
        />
      ))}
      {tests.length > 0 ? (
        <Button variant="outline" {...add} />
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="stopwatch-outline"
            title="No test results yet"
            message="Record a sprint, a Bronco or a jump, and see how it changes over the season."
            action={add}
          />
        </OnceLoaded>
      )}
      {sheet && <ResultSheet playerId={player.id} {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
