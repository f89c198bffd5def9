import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { MatchProps } from './match-route';
import { PhaseLabel } from './phase-label';
import { ScoreTile } from './score-tile';

/** The status over both names and the score, on one line. */
export function ScoreLine({ day: { team, match, state } }: MatchProps): ReactElement {
  const name = (words: string) => (
    <Text variant="title" align="center" numberOfLines={2} style={styles.name}>
      {words}
    </Text>
  );
  return (
    <VStack>
      {state.result?.walkover ? (
        <Text variant="overline" align="center">
          Walkover
        </Text>
      ) : (
        <PhaseLabel clock={state.clock} prefix="Live" />
      )}
      <HStack>
        {name(team.name)}
        <ScoreTile score={state.score} side="us" name={team.name} size="lg" />
        <ScoreTile score={state.score} side="them" name={match.opponent} size="lg" />
        {name(match.opponent)}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
