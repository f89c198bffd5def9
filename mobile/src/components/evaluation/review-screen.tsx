import { reviewOf } from '@gainline/shared/evaluation/review';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { Text } from '@/components/ui/text';
import { useSealChoices } from '@/hooks/evaluation/use-seal-choices';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { FinalBandSheet } from './final-band-sheet';
import { GoalOutcomes } from './goal-outcomes';
import { Identity } from './identity';
import { ManagedScreen } from './managed-screen';
import { ReviewBanners } from './review-banners';
import { ScoringBanners } from './scoring-banners';
import { SealSheet, type Seen } from './seal-sheet';
import { StaffComments, UncountedScores } from './staff-notes';
import { StaffTable } from './staff-table';
import type { SubjectProps } from './subject';
import { SummaryField } from './summary-field';
import { submittedCount } from './wording';

/** A closed window: the lead settles and seals it, and the others look on. */
export function ReviewScreen({
  window,
  player,
  onScore,
}: SubjectProps & { onScore: () => void }): ReactElement {
  const { userId } = useEngine();
  const review = reviewOf(useRows(), window, userId);
  const [{ overrides, summary }] = useSealChoices(window.id);
  const [openKey, setOpenKey] = useState<string>();
  const [sealing, setSealing] = useState<Seen>();

  const leads = window.leadCoachId === userId;
  const hasScores = review.counted.length > 0;
  const late = review.counted.filter((score) => score.late).length;
  const opened = review.pillars.find(({ pillar }) => pillar.key === openKey);
  const finals = review.pillars.map(({ pillar, defaultBand }) => ({
    pillar,
    band: overrides[pillar.key] ?? defaultBand,
  }));
  const askToSeal = () => {
    const unchosen = finals.find(({ band }) => band === null);
    if (unchosen) setOpenKey(unchosen.pillar.key);
    else setSealing({ window, basedOn: review.basedOn });
  };

  return (
    <ManagedScreen
      title={leads ? 'Review and seal' : 'Staff scores'}
      windows={[window]}
      pinned={
        <Identity
          name={player.name}
          caption={dotted(
            player.archived && 'Archived',
            'Closed',
            submittedCount(window),
            late > 0 && `${late} arrived late`,
          )}
        />
      }
      bottomBar={
        leads && (
          <Button
            grow
            icon="lock-closed"
            label="Seal evaluation"
            disabled={!hasScores || review.awaitedIds.length > 0}
            onPress={askToSeal}
          />
        )
      }
    >
      <ScoringBanners windows={[window]} />
      <ReviewBanners window={window} review={review} onScore={onScore} />
      {hasScores && (
        <StaffTable
          review={review}
          chosen={leads ? overrides : {}}
          outcome={leads ? 'Final' : 'Default'}
          onOpen={leads ? setOpenKey : undefined}
        />
      )}
      {hasScores && review.awaitedIds.length === 0 && (
        <GoalOutcomes window={window} finals={finals} />
      )}
      <StaffComments review={review} />
      {leads && hasScores && (
        <Card>
          <SummaryField
            windowId={window.id}
            label="Summary for the player"
            hint="What is going well, and what to work on next."
          />
        </Card>
      )}
      <UncountedScores window={window} review={review} />
      {opened && (
        <FinalBandSheet
          windowId={window.id}
          line={opened}
          scores={review.counted}
          onClose={() => setOpenKey(undefined)}
        />
      )}
      {sealing && (
        <SealSheet seen={[sealing]} onClose={() => setSealing(undefined)}>
          <Text variant="strong">{player.name}</Text>
          <Text>{dotted(...finals.map(({ pillar, band }) => `${pillar.name}\u00a0${band}`))}</Text>
          <Text color="secondary">{summary.trim() || 'You have not written a summary.'}</Text>
        </SealSheet>
      )}
    </ManagedScreen>
  );
}
