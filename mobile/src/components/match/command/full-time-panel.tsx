import { openConversion } from '@gainline/shared/match/countdowns';
import { sides } from '@gainline/shared/match/scoring';
import { resultText } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/layout';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { openMatchPage } from '../match-links';
import type { MatchProps } from '../match-route';
import { ScoreBreakdown } from '../summary/score-breakdown';
import { NextGameButton } from './next-game-button';
import { ScoreButton } from './scoring-buttons';

export function FullTimePanel({ day }: MatchProps): ReactElement {
  const { match, state } = day;
  const now = useMatchNow(state.clock);
  const kicking = sides.filter((side) => openConversion(state, side, now));
  return (
    <VStack style={{ flexGrow: 1 }}>
      {kicking.map((side) => (
        <HStack key={side}>
          <ScoreButton matchId={match.id} opponent={match.opponent} type="conversion" side={side} />
        </HStack>
      ))}
      <HStack align="stretch">
        <Button
          grow
          size="large"
          label="Match summary"
          onPress={() => openMatchPage(match.id, 'summary')}
        />
        <NextGameButton day={day} now={now} />
      </HStack>
      {kicking.length === 0 && <ScoreBreakdown day={day} title={resultText(state.score)} />}
    </VStack>
  );
}
