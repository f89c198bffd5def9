import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { VStack } from '@/components/ui/layout';
import { useMatchDay } from '@/hooks/match/use-match-day';
import { ScoreLine } from './score-line';

export function LiveMatchCard({ matchId }: { matchId: string }): ReactElement | null {
  const day = useMatchDay(matchId);
  if (!day) return null;
  return (
    <Card testID="live-match-card">
      <VStack gap="ms">
        <ScoreLine day={day} />
        <Button label="Open match command" onPress={() => router.navigate(`/match/${matchId}`)} />
      </VStack>
    </Card>
  );
}
