import type { Player } from '@gainline/shared/people/player';
import { signedChange } from '@gainline/shared/progress/standing';
import { testSeriesOf } from '@gainline/shared/progress/test-series';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useRowsWhere } from '@/hooks/store/use-rows';
import { TestSheet, type TestSheetStart } from './test-sheet';

export function TestsTab({ player }: { player: Player }): ReactElement {
  const series = testSeriesOf(useRowsWhere('testResults', 'playerId', player.id));
  const [sheet, setSheet] = useState<TestSheetStart>();
  const add = { label: 'Add test result', icon: 'add', onPress: () => setSheet({}) } as const;

  return (
    <>
      {series.map(({ key, name, unit, results }) => (
        <Card
          key={key}
          title={name}
          action={{
            label: 'Add',
            icon: 'add',
            spokenLabel: `Add a result for ${name}`,
            onPress: () => setSheet({ test: { name, unit } }),
          }}
        >
          <Rows>
            {results.map(({ change, ...result }) => (
              <Row
                key={result.id}
                title={`${result.value} ${unit}`}
                caption={dateInFull(result.date)}
                trailing={
                  change ? <Text variant="caption">{`${signedChange(change)} ${unit}`}</Text> : null
                }
                onPress={() => setSheet({ result })}
              />
            ))}
          </Rows>
        </Card>
      ))}
      {series.length > 0 ? (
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
      {sheet && <TestSheet playerId={player.id} {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
