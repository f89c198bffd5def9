import type { Seal } from '@gainline/shared/evaluation/seal';
import type { Progress } from '@gainline/shared/progress/record';
import { focusOf, standingsOf } from '@gainline/shared/progress/standing';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { BandsInWords } from './bands-in-words';
import { dateInFull } from './dates';
import { PillarRadar } from './pillar-radar';

export function RadarCard({ seal, earlier, pillars }: Progress): ReactElement {
  return (
    <Card>
      <Text variant="overline" heading={2} align="center">
        Progress
      </Text>
      <PillarRadar
        pillars={pillars}
        bands={seal.finalBands}
        earlierBands={earlier?.finalBands}
        label={dateInFull(seal.closedAt)}
        earlierLabel={earlier && dateInFull(earlier.closedAt)}
      />
    </Card>
  );
}

interface NextStepProps extends Pick<Progress, 'pillars'> {
  seal: Pick<Seal, 'finalBands'>;
  earlier?: Pick<Seal, 'finalBands'>;
  children?: ReactNode;
}

export function NextStepCard({
  seal,
  earlier,
  pillars,
  children,
}: NextStepProps): ReactElement | null {
  const focus = focusOf(standingsOf(pillars, seal.finalBands, earlier?.finalBands));
  if (!focus?.next) return null;
  return (
    <Card title={`Next step · ${focus.pillar.name} ${focus.band.level} to ${focus.next.level}`}>
      <Text>{focus.next.descriptor}</Text>
      {children}
    </Card>
  );
}

export function BandsCard({
  title,
  seal,
  earlier,
  pillars,
}: Progress & { title: string }): ReactElement {
  return (
    <Card title={title}>
      <BandsInWords
        pillars={pillars}
        bands={seal.finalBands}
        earlierBands={earlier?.finalBands}
        subAttributeMeans={seal.subAttributeMeans}
      />
    </Card>
  );
}
