import type { Seal } from '@gainline/shared/evaluation/seal';
import { pillarAverage } from '@gainline/shared/progress/record';
import type { ReactElement } from 'react';
import { Tile } from '@/components/ui/tile';

/** The mean of a seal's six bands, or a dash for a player who has no seal. */
export function AverageTile({ seal }: { seal: Seal | undefined }): ReactElement {
  if (!seal) return <Tile size="sm" value="–" spokenLabel="Not evaluated yet" />;
  const average = pillarAverage(seal).toFixed(1);
  return <Tile size="sm" tone="dark" value={average} spokenLabel={`Pillar average ${average}`} />;
}
