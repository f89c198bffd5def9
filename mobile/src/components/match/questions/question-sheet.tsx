import { startPeriodAtScore } from '@gainline/shared/match/clock-commands';
import { openQuestions } from '@gainline/shared/match/questions';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { countBoth, countOnce } from '@gainline/shared/match/timeline-commands';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { playerLabel, playTime, playTitle } from '../play-words';
import { RepairSheet } from '../repair-sheet';
import { provenance } from '../timeline/provenance';
import { questionTitle } from './question-words';

const restartWords = {
  during: {
    follows:
      'If play has restarted, the clock runs from that score, and you can correct it under Clock.',
    yes: 'It has started',
    no: 'Not yet',
  },
  after: {
    follows:
      'If play had restarted, minutes count from that score to full time. Use Fix a period to move its start earlier.',
    yes: 'It was played',
    no: 'Not now',
  },
};

/** The match's most pressing question. It goes when a colleague answers first. */
export function QuestionSheet({
  day,
  onClose,
}: MatchProps & { onClose: () => void }): ReactElement | null {
  const { match, state } = day;
  const tap = useTap();
  const [question] = openQuestions(state, useMatchNow(state.clock));
  if (!question) return null;
  if (question.kind === 'periodEnded') return <RepairSheet day={day} onClose={onClose} />;

  const title = questionTitle(day, question);
  if (question.kind === 'periodStarted') {
    const { follows, yes, no } = restartWords[state.status === 'finished' ? 'after' : 'during'];
    return (
      <ConfirmSheet
        large
        title={title}
        message={`${playTitle(day, question.score)} was recorded in the break, and counts. ${follows}`}
        confirmLabel={yes}
        cancelLabel={no}
        onConfirm={() => tap(startPeriodAtScore(match.id), onClose)}
        onClose={onClose}
      />
    );
  }

  const { earlier, later } = question.doubt;
  const row = (entry: TimelineEntry) => (
    <Row
      title={playTitle(day, entry, playerLabel)}
      caption={provenance(day, entry)}
      value={playTime(entry)}
    />
  );
  return (
    <Sheet
      large
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            size="large"
            variant="quiet"
            label="Count both"
            onPress={() => tap(countBoth(match.id, later.action.id), onClose)}
          />
          <Button
            grow
            size="large"
            label="Count once"
            onPress={() => tap(countOnce(match.id, later.action.id), onClose)}
          />
        </>
      }
    >
      <Text color="secondary">
        Two phones recorded these without hearing from each other. For now, both count.
      </Text>
      <Rows>
        {row(earlier)}
        {row(later)}
      </Rows>
    </Sheet>
  );
}
