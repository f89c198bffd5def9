import { canBreakForExtraTime, playExtraTime } from '@gainline/shared/match/clock-commands';
import { recordMiss } from '@gainline/shared/match/live-commands';
import { cardTypes, sides } from '@gainline/shared/match/scoring';
import { actionNames, tapName } from '@gainline/shared/match/wording';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NoteSheet } from '@/components/notes/note-sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { openMatchPage } from '../match-links';
import { sideName } from '../play-words';
import { absencesOf } from './absences';
import type { PanelProps } from './panel';
import { ScoreButton } from './scoring-buttons';

const kicksAtGoal = ['penalty', 'dropGoal'] as const;

export function MoreSheet({ day, onOpen, onClose }: PanelProps): ReactElement {
  const { match, state } = day;
  const tap = useTap();
  const absences = absencesOf(day, useMatchNow(state.clock));
  const [noting, setNoting] = useState(false);
  const isOver = state.status === 'finished';
  const leaveFor = (page: 'team-sheet' | 'line-up') => () => {
    onClose();
    openMatchPage(match.id, page);
  };
  const option = (label: string, onPress: () => void) => (
    <Button
      key={label}
      size="large"
      variant="quiet"
      label={label}
      onPress={onPress}
      style={styles.option}
    />
  );

  if (noting) return <NoteSheet teamId={day.team.id} firstIds={state.lineup} onClose={onClose} />;
  return (
    <Sheet large title="More" onClose={onClose}>
      {!isOver && absences.length > 0 && (
        <HStack wrap gap="xs">
          {absences.map(({ id, tone, who, status }) => (
            <Badge key={id} tone={tone} label={`${who} · ${status}`} />
          ))}
        </HStack>
      )}
      {!isOver && (
        <HStack>
          {sides.map((side) => (
            <VStack key={side} grow gap="xs">
              <Text aria-hidden variant="overline" numberOfLines={1}>
                {sideName(day, side)}
              </Text>
              <HStack>
                <ScoreButton
                  matchId={match.id}
                  opponent={match.opponent}
                  type="penaltyTry"
                  side={side}
                  onSaved={onClose}
                />
              </HStack>
            </VStack>
          ))}
        </HStack>
      )}
      <HStack wrap align="stretch">
        {!isOver && cardTypes.map((type) => option(actionNames[type], () => onOpen(type)))}
        {!isOver &&
          state.format.kicks &&
          kicksAtGoal.map((kick) =>
            option(tapName({ type: 'missedKick', kick }), () =>
              tap(recordMiss(match.id, kick, 'us'), onClose),
            ),
          )}
        {option('Note on a player', () => setNoting(true))}
        {option('Team sheet', leaveFor('team-sheet'))}
        {option('Minutes played', leaveFor('line-up'))}
        {state.status !== 'live' &&
          state.periods.length > 0 &&
          option('Fix a period', () => onOpen('repair'))}
        {state.status === 'halftime' && option('End match', () => onOpen('end'))}
        {isOver &&
          canBreakForExtraTime(state) &&
          option('Start extra time', () => tap(playExtraTime(match.id), onClose))}
        {!state.timeline.some((entry) => entry.scoreAfter) &&
          option(state.result ? 'Change the result' : 'Enter the result', () => onOpen('result'))}
      </HStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { flexBasis: '40%', flexGrow: 1 } });
