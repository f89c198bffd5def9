import { openConversion } from '@gainline/shared/match/countdowns';
import { recordMiss } from '@gainline/shared/match/live-commands';
import { openQuestions } from '@gainline/shared/match/questions';
import { startersOf } from '@gainline/shared/match/team-sheet';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { latestPlays, undoPlay } from '@gainline/shared/match/timeline-commands';
import { periodTitle } from '@gainline/shared/match/wording';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import { useMatchNow } from '@/hooks/match/use-match-now';
import type { Naming } from '@/hooks/match/use-naming';
import { useTap } from '@/hooks/match/use-tap';
import { openMatchPage } from '../match-links';
import { countdownText, playTime, playTitle } from '../play-words';
import { questionTitle } from '../questions/question-words';
import { UndoClockSheet } from '../timeline/undo-clock-sheet';
import type { PanelProps } from './panel';
import { namingQuestion } from './scorer-grid';

const control = { size: 'large', variant: 'quiet', stacked: true } as const;

interface Props extends Omit<PanelProps, 'onClose'> {
  naming: Naming | undefined;
}

/** The last thing recorded, with Undo and whatever it leaves to settle. Before that, the team sheet. */
export function LatestPlayBar({ day, naming, onOpen }: Props): ReactElement {
  const { state, match } = day;
  const tap = useTap();
  const now = useMatchNow(state.clock);
  const [undoing, setUndoing] = useState<TimelineEntry>();
  const plays = naming ? [naming.entry] : latestPlays(state);
  const [latest] = plays;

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

  const title = plays.length > 1 ? `${plays.length} subs` : playTitle(day, latest);
  const undo = () =>
    latest.action.type === 'clock'
      ? setUndoing(latest)
      : tap(undoPlay(match.id, ...plays.map(({ action }) => action.id)));
  const bar = (words: Omit<BarProps, 'children'>, offer?: ReactNode) => (
    <Bar {...words}>
      {offer}
      <Button
        {...control}
        icon="arrow-undo"
        label="Undo"
        spokenLabel={`Undo ${title}`}
        onPress={undo}
      />
      {undoing && (
        <UndoClockSheet day={day} entry={undoing} onClose={() => setUndoing(undefined)} />
      )}
    </Bar>
  );

  if (naming) {
    return bar(
      { title: namingQuestion(latest), caption: title },
      <Button {...control} icon="close" label="Skip" onPress={naming.skip} />,
    );
  }
  const [question] = openQuestions(state, now);
  if (question) {
    return bar(
      { title: questionTitle(day, question), asks: true },
      <Button
        {...control}
        variant="primary"
        icon="hand-left-outline"
        label="Answer"
        onPress={() => onOpen('question')}
      />,
    );
  }
  const { side } = latest.action;
  const open = openConversion(state, side, now);
  if (open?.entry !== latest) {
    return bar({
      title,
      caption: `${playTime(latest)} · ${periodTitle(latest.period, state.format.periods)}`,
    });
  }
  return bar(
    { title, caption: `Conversion open ${countdownText(open.leftMs)}` },
    side === 'us' && (
      <Button
        {...control}
        icon="close-circle-outline"
        label="Missed"
        spokenLabel="Missed conversion"
        onPress={() => tap(recordMiss(match.id, 'conversion', side))}
      />
    ),
  );
}

interface BarProps {
  title: string;
  caption?: string;
  asks?: boolean;
  children: ReactNode;
}

function Bar({ title, caption, asks, children }: BarProps): ReactElement {
  return (
    <HStack gap="xs" style={[styles.bar, asks && styles.asks]} testID="latest-play">
      <VStack grow gap="xxs">
        <Text
          variant="strong"
          color={asks ? 'warning' : 'text'}
          numberOfLines={caption ? 1 : 2}
          aria-live="polite"
        >
          {title}
        </Text>
        {caption && (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </VStack>
      {children}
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
  asks: { backgroundColor: colors.warningTint },
});
