import { progressOf, scoreOf, workingSheet } from '@gainline/shared/evaluation/my-score';
import { setAsideReasons, type Review } from '@gainline/shared/evaluation/review';
import type { ScoreSheet } from '@gainline/shared/evaluation/score-sheet';
import { writeComments } from '@gainline/shared/evaluation/sheet-edits';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Pillar } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';
import { useTypedComments } from '@/hooks/evaluation/use-typed-comments';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { markInWords } from './wording';

const pillarsOf = (review: Review): Pillar[] => review.pillars.map(({ pillar }) => pillar);

function commentsIn(sheet: ScoreSheet, review: Review): { about: string; text: string }[] {
  return [
    ...pillarsOf(review).map(({ key, name }) => ({
      about: name,
      text: sheet.pillarComments[key] ?? '',
    })),
    { about: 'Overall', text: sheet.comment },
  ].filter(({ text }) => text.trim());
}

export const hasComments = (sheet: ScoreSheet, review: Review): boolean =>
  commentsIn(sheet, review).length > 0;

export function Comments({ sheet, review }: { sheet: ScoreSheet; review: Review }): ReactElement[] {
  return commentsIn(sheet, review).map(({ about, text }) => (
    <Text key={about} color="secondary">
      <Text variant="label">{`${about}: `}</Text>
      {text}
    </Text>
  ));
}

/** What each coach wrote, and whose score arrived late. */
export function StaffComments({ review }: { review: Review }): ReactElement | null {
  const noted = review.counted.filter(({ sheet, late }) => late || hasComments(sheet, review));
  if (noted.length === 0) return null;
  return (
    <Card title="From the staff">
      <Rows>
        {noted.map(({ coachId, name, sheet, late }) => (
          <VStack key={coachId} gap="xs" style={styles.entry}>
            <Text variant="strong">{name}</Text>
            {late && <Badge icon="time-outline" label="Arrived late, and counts" />}
            <Comments sheet={sheet} review={review} />
          </VStack>
        ))}
      </Rows>
    </Card>
  );
}

interface UncountedProps {
  window: EvaluationWindow;
  review: Review;
}

/** Scores that were set aside, and the reader's own work that was never submitted. */
export function UncountedScores({ window, review }: UncountedProps): ReactElement | null {
  const { userId } = useEngine();
  const rows = useRows();
  const typed = useTypedComments(window.id);
  const entries = review.setAside.map((each) => ({ ...each, why: setAsideReasons[each.reason] }));
  const score = scoreOf(rows, window.id, userId);
  const { stage } = progressOf(rows, window, userId);
  const isCancelled = window.status === 'cancelled';
  const hasDraft =
    !score?.setAside && stage !== 'untouched' && (isCancelled || stage !== 'submitted');
  const draft = {
    coachId: 'draft',
    name: stage === 'submitted' ? 'Your scores' : 'Your draft',
    sheet: writeComments(typed ?? {})(workingSheet(score)),
    why: isCancelled ? 'The evaluation was cancelled' : 'Not submitted',
  };
  const uncounted = hasDraft || typed ? [...entries, draft] : entries;
  if (uncounted.length === 0) return null;

  return (
    <Card title="Kept, but not counted">
      <Rows>
        {uncounted.map(({ coachId, name, sheet, why }) => (
          <VStack key={coachId} gap="xs" style={styles.entry}>
            <Text variant="strong">{name}</Text>
            <Badge tone="warning" label={why} />
            <Text variant="caption">
              {dotted(
                ...pillarsOf(review)
                  .filter(({ key }) => Object.hasOwn(sheet.pillars, key))
                  .map((pillar) => `${pillar.name} ${markInWords(sheet.pillars[pillar.key])}`),
              )}
            </Text>
            <Comments sheet={sheet} review={review} />
          </VStack>
        ))}
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: space.ms } });
