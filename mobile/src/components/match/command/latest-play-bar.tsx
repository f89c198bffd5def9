import { latestPlay, openConversion } from '@gainline/shared/match/match-state';
import { startersOf } from '@gainline/shared/match/team-sheet';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { undoLatestPlay } from '@gainline/shared/match/timeline-commands';
import { halfNames } from '@gainline/shared/match/wording';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { openMatchPage } from '../match-links';
import type { MatchProps } from '../match-route';
import { countdownText, playTime, playTitle } from '../play-words';

/** The last thing recorded, with Undo. Until there is one, the team sheet. */
export function LatestPlayBar({ day }: MatchProps): ReactElement {
  const tap = useTap();
  const { state, match } = day;
  const latest = latestPlay(state);

  if (!latest) {
    const starters = startersOf(state.sheet).length;
    const picked = `${starters} starting, ${state.sheet.length - starters} on the bench`;
    return (
      <Bar
        title="Team sheet"
        caption={state.sheet.length > 0 ? picked : 'Needed for subs and minutes'}
      >
        <Button
          size="large"
          variant="quiet"
          icon="shirt-outline"
          label={state.sheet.length > 0 ? 'Edit' : 'Pick'}
          spokenLabel={state.sheet.length > 0 ? 'Edit the team sheet' : 'Pick the team'}
          onPress={() => openMatchPage(match.id, 'team-sheet')}
        />
      </Bar>
    );
  }

  const title = playTitle(day, latest);
  return (
    <Bar title={title} caption={<PlayCaption day={day} entry={latest} />}>
      <Button
        size="large"
        variant="quiet"
        icon="arrow-undo"
        label="Undo"
        spokenLabel={`Undo ${title}`}
        onPress={() => tap(undoLatestPlay(match.id, latest.action.id))}
      />
    </Bar>
  );
}

function PlayCaption({ day: { state }, entry }: MatchProps & { entry: TimelineEntry }): string {
  const now = useMatchNow(state.clock);
  const open = state.status !== 'finished' && openConversion(state, entry.action.side, now);
  return open && open.entry === entry
    ? `Conversion open for ${countdownText(open.leftMs)}`
    : `${playTime(entry)} · ${halfNames[entry.half]}`;
}

function Bar(props: { title: string; caption: ReactNode; children: ReactNode }): ReactElement {
  return (
    <HStack style={styles.bar} testID="latest-play">
      <VStack grow gap="xxs">
        <Text variant="strong" numberOfLines={1} aria-live="polite">
          {props.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {props.caption}
        </Text>
      </VStack>
      {props.children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: space.ms,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
});
