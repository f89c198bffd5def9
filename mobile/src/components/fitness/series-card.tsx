import type { FitnessTest } from '@gainline/shared/fitness/fitness-test';
import { notationOf } from '@gainline/shared/fitness/notation';
import { verdictOn, type TestSeries } from '@gainline/shared/fitness/test-series';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { ResultsChart } from './results-chart';

const SHOWN_AT_FIRST = 3;

const inks = { better: 'brand', worse: 'warning' } as const;

export function Change({
  test,
  by,
}: {
  test: FitnessTest;
  by: number | null;
}): ReactElement | null {
  if (!by) return null;
  const verdict = verdictOn(test, by);
  return (
    <Text variant="label" color={verdict ? inks[verdict] : 'secondary'}>
      {dotted(`${by > 0 ? '+' : '−'}${notationOf(test).showGap(Math.abs(by))}`, verdict)}
    </Text>
  );
}

interface Props extends Pick<ComponentProps<typeof Card>, 'action'> {
  series: TestSeries;
  onOpen?: (resultId: string) => void;
}

/** One test's trend and results, as both coach and player see them. */
export function SeriesCard({ series, action, onOpen }: Props): ReactElement {
  const [all, setAll] = useState(false);
  const { name, results } = series;
  const shown = all ? results : results.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={name} action={action}>
      <ResultsChart series={series} />
      <Rows>
        {shown.map(({ id, value, date, change }) => (
          <Row
            key={id}
            title={notationOf(series).show(value)}
            caption={dateInFull(date)}
            trailing={<Change test={series} by={change} />}
            onPress={onOpen && (() => onOpen(id))}
          />
        ))}
      </Rows>
      {shown.length < results.length && (
        <Button
          variant="link"
          size="small"
          label={`Show all ${results.length}`}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
