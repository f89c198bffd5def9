import { reviewOf } from '@gainline/shared/evaluation/review';
import { idsOf, windowsOfRound } from '@gainline/shared/evaluation/round';
import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { displayName } from '@gainline/shared/people/squad';
import type { ReactElement } from 'react';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { BelowTheFold } from '@/components/ui/below-the-fold';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { VStack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/components/ui/use-go-back';
import { useSealChoices, useSummaries } from '@/hooks/evaluation/use-seal-choices';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { Identity } from './identity';
import { Comments, hasComments } from './staff-notes';
import { SummaryField } from './summary-field';

const CARDS_IN_VIEW = 3;

/** The lead writes each player's summary, down one page, before the seal. */
export function SummariesScreen({ roundId }: { roundId: string }): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const goBack = useGoBack(`/round/${roundId}`);
  const windows = windowsOfRound(useRows(), roundId).filter(
    (window) => statusAt(window, now) === 'closed' && window.leadCoachId === userId,
  );
  const cards = windows.map((window) => <SummaryCard key={window.id} window={window} />);
  return (
    <Screen
      title="Summaries"
      pinned={windows.length > 0 && <Written windows={windows} />}
      bottomBar={<Button grow label="Done" onPress={goBack} />}
    >
      {cards.slice(0, CARDS_IN_VIEW)}
      <BelowTheFold>{cards.slice(CARDS_IN_VIEW)}</BelowTheFold>
      {windows.length === 0 && (
        <OnceLoaded>
          <EmptyState
            icon="create-outline"
            title="No summaries to write"
            message="The lead writes them between the close and the seal."
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}

function Written({ windows }: { windows: EvaluationWindow[] }): ReactElement {
  const written = useSummaries(idsOf(windows)).filter((summary) => summary.trim()).length;
  const count = `${written} of ${windows.length} written`;
  return <Identity caption={dotted(count, 'kept on this device until the seal')} />;
}

function SummaryCard({ window }: { window: EvaluationWindow }): ReactElement {
  const rows = useRows();
  const review = reviewOf(rows, window, useEngine().userId);
  const [{ overrides }] = useSealChoices(window.id);
  const name = displayName(rows, window.playerId);
  const bands = review.pillars.map(
    ({ pillar, defaultBand }) =>
      `${pillar.name}\u00a0${overrides[pillar.key] ?? defaultBand ?? '–'}`,
  );
  return (
    <Card>
      <Text variant="title" heading={2}>
        {name}
      </Text>
      <Text variant="label">
        {review.awaitedIds.length > 0
          ? 'The staff scores are not on this device yet.'
          : dotted(...bands)}
      </Text>
      {review.counted
        .filter(({ sheet }) => hasComments(sheet, review))
        .map(({ coachId, name: coach, sheet }) => (
          <VStack key={coachId} gap="xxs">
            <Text variant="small">{coach}</Text>
            <Comments sheet={sheet} review={review} />
          </VStack>
        ))}
      <SummaryField windowId={window.id} label={`Summary for ${name}`} />
    </Card>
  );
}
