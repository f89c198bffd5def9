import { reviewOf } from '@gainline/shared/evaluation/review';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { ManagedScreen } from './managed-screen';
import { ScoringBanners } from './scoring-banners';
import { UncountedScores } from './staff-notes';
import { StaffTally } from './staff-tally';
import type { SubjectProps } from './subject';
import { closingTime } from './wording';

/** An open window, to a coach who is not scoring it or no longer can. */
export function WatchingScreen({ window, player }: SubjectProps): ReactElement {
  const closes = closingTime(window.closesAt, useWindowClock());
  const { userId } = useEngine();
  return (
    <ManagedScreen title={player.name} windows={[window]}>
      <Banner
        icon="eye-off-outline"
        title={`Open · closes ${closes}`}
        message={
          window.raterIds.includes(userId)
            ? "You have been shown the staff's scores in this player's other evaluation, so you cannot score afresh here."
            : 'You are not one of the coaches scoring this. Their scores stay hidden until it closes.'
        }
      />
      <ScoringBanners windows={[window]} />
      <Card title="Staff">
        <StaffTally windows={[window]} />
      </Card>
    </ManagedScreen>
  );
}

export function CancelledScreen({ window, player }: SubjectProps): ReactElement {
  const review = reviewOf(useRows(), window, useEngine().userId);
  return (
    <ManagedScreen title={player.name} windows={[window]}>
      <EmptyState
        icon="close-circle-outline"
        title="Cancelled"
        message="The lead cancelled this evaluation, so it is not on the player's record."
        action={{
          label: 'New evaluation',
          onPress: () => router.replace(`/evaluation/new?playerId=${player.id}`),
        }}
      />
      <UncountedScores window={window} review={review} />
    </ManagedScreen>
  );
}
