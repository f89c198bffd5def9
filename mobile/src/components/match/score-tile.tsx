import type { Score, Side } from '@gainline/shared/match/scoring';
import type { ReactElement } from 'react';
import { Tile } from '@/components/ui/tile';

interface Props {
  score: Score;
  side: Side;
  /** The side's name, for screen readers. */
  name: string;
  size: 'lg' | 'xl';
  testID?: string;
}

/** One side's points. The leader's tile is dark. */
export function ScoreTile({ score, side, name, size, testID }: Props): ReactElement {
  const leads = score[side] > Math.min(score.us, score.them);
  return (
    <Tile
      value={score[side]}
      size={size}
      tone={leads ? 'dark' : 'quiet'}
      side={side === 'us' ? 'left' : 'right'}
      spokenLabel={`${name} ${score[side]}`}
      testID={testID}
    />
  );
}
