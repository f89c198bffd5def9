import { cardTypes, scoreTypes, type Side } from '@gainline/shared/match/scoring';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { HStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import type { MatchProps } from '../match-route';

const types = [...scoreTypes, ...cardTypes];

const plurals: Record<(typeof types)[number], string> = {
  try: 'Tries',
  conversion: 'Conversions',
  penalty: 'Penalties',
  dropGoal: 'Drop goals',
  penaltyTry: 'Penalty tries',
  yellowCard: 'Yellow cards',
  redCard: 'Red cards',
};

/** How many of each score and card the two sides had, ours on the left. */
export function ScoreBreakdown({ day, title }: MatchProps & { title: string }): ReactElement {
  const counted = day.state.timeline.filter((entry) => !entry.fault);
  const lines = types
    .map((type) => {
      const count = (side: Side) =>
        counted.filter(({ action }) => action.type === type && action.side === side).length;
      return { type, us: count('us'), them: count('them') };
    })
    .filter(({ type, us, them }) => type === 'try' || us + them > 0);

  if (day.state.result) {
    return (
      <Card title={title}>
        <Text color="secondary">The result was entered afterwards, with no record of play.</Text>
      </Card>
    );
  }
  return (
    <Card title={title}>
      {lines.map(({ type, us, them }) => (
        <HStack
          key={type}
          accessible
          role="group"
          aria-label={`${plurals[type]}: us ${us}, ${day.match.opponent} ${them}`}
        >
          <Tile size="sm" value={us} tone={us > them ? 'dark' : 'quiet'} side="left" />
          <Text align="center" style={styles.name}>
            {plurals[type]}
          </Text>
          <Tile size="sm" value={them} tone={them > us ? 'dark' : 'quiet'} side="right" />
        </HStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
