import type { MatchAction } from '@gainline/shared/match/match-action';
import { awaitsConversion } from '@gainline/shared/match/match-state';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import {
  addConversion,
  canCountBoth,
  countBoth,
  undoPlay,
} from '@gainline/shared/match/timeline-commands';
import { faultReasons } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space, target } from '@/constants/metrics';
import type { MatchDay } from '@/hooks/match/use-match-day';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { playerLabel, playTime, playTitle } from '../play-words';

function authorsOf({ coaches }: MatchDay, taps: readonly MatchAction[]): string {
  const names = taps.map((tap) => coaches.find(({ id }) => id === tap.coachId)?.name ?? 'a coach');
  return [...new Set(names)].join(' and ');
}

function provenance(day: MatchDay, { action, standing, undone }: TimelineEntry): string {
  const recorded = `${action.half ? 'Added' : 'Recorded'} by`;
  if (standing.length === 0) return `${recorded} ${authorsOf(day, undone)}`;
  const by = `${recorded} ${authorsOf(day, standing)}`;
  if (undone.length > 0) {
    return `${by}. The tap by ${authorsOf(day, undone)} was undone, but this one stands.`;
  }
  return standing.length > 1 ? `${by} on ${standing.length} phones, counted once` : by;
}

export function PlayLine({ day, entry }: MatchProps & { entry: TimelineEntry }): ReactElement {
  const tap = useTap();
  const matchId = day.match.id;
  const { action, fault, scoreAfter } = entry;
  const title = playTitle(day, entry, playerLabel);
  const which = `${title} at ${playTime(entry)}`;
  const offer = { size: 'small', variant: 'quiet', style: styles.offer } as const;

  return (
    <HStack align="flex-start" testID="play" style={styles.line}>
      <Text variant="value" color="secondary" style={styles.time}>
        {playTime(entry)}
      </Text>
      <VStack grow gap="xxs">
        <Text variant="strong" color={fault ? 'muted' : 'text'} style={fault && styles.struck}>
          {title}
        </Text>
        {fault && (
          <Text variant="label" color="warning">
            Does not count. {faultReasons[fault]}
          </Text>
        )}
        <Text variant="caption">{provenance(day, entry)}</Text>
        <HStack wrap gap="xs">
          {awaitsConversion(entry) && (
            <Button
              {...offer}
              label="Add conversion"
              spokenLabel={`Add conversion to ${which}`}
              onPress={() => tap(addConversion(matchId, action.id))}
            />
          )}
          {canCountBoth(entry) && (
            <Button
              {...offer}
              label="Count both"
              spokenLabel={`Count both: ${which}`}
              onPress={() => tap(countBoth(matchId, action.id))}
            />
          )}
        </HStack>
      </VStack>
      {scoreAfter && (
        <Text variant="value">
          {scoreAfter.us}–{scoreAfter.them}
        </Text>
      )}
      {fault !== 'undone' && (
        <VStack style={styles.undo}>
          <IconButton
            filled
            icon="arrow-undo"
            iconSize={20}
            label={`Undo ${which}`}
            onPress={() => tap(undoPlay(matchId, action.id))}
          />
        </VStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.ms },
  time: { minWidth: target.min },
  offer: { marginTop: space.xs },
  struck: { textDecorationLine: 'line-through' },
  undo: { marginRight: -space.xs },
});
