import { resultText } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { VStack } from '@/components/ui/layout';
import { openMatchPage } from '../match-links';
import type { MatchProps } from '../match-route';
import { ScoreBreakdown } from '../summary/score-breakdown';

export function FullTimePanel({ day }: MatchProps): ReactElement {
  return (
    <VStack style={{ flexGrow: 1 }}>
      <ScoreBreakdown day={day} title={resultText(day.state.score)} />
      <Button
        size="large"
        label="Match summary"
        onPress={() => openMatchPage(day.match.id, 'summary')}
      />
    </VStack>
  );
}
