import { counted } from '@gainline/shared/agenda/when';
import { measureAgreement } from '@gainline/shared/evaluation/agreement';
import { reviewOf } from '@gainline/shared/evaluation/review';
import { ratingsOf } from '@gainline/shared/evaluation/round';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import type { RoundProps } from './subject';

const verdictTones = { strong: 'brand', fair: 'tint', weak: 'warning', narrow: 'quiet' } as const;

/** So that 0.797, which is fair agreement, never reads as the 0.80 of strong agreement. */
const roundedDown = (alpha: number): string => (Math.floor(alpha * 100) / 100).toFixed(2);

function signed(offset: number): string {
  const size = Math.abs(offset).toFixed(1);
  return size === '0.0' ? size : `${offset > 0 ? '+' : '−'}${size}`;
}

export function AgreementCards({
  windows,
  pillars,
}: Pick<RoundProps, 'windows' | 'pillars'>): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const [explaining, setExplaining] = useState(false);
  const held = windows.filter((window) => reviewOf(rows, window, userId).awaitedIds.length === 0);
  const agreement = measureAgreement(ratingsOf(rows, held));
  const leftOut = held.length < windows.length && (
    <Banner
      title={`Leaves out ${counted(windows.length - held.length, 'player')}`}
      message="Their scores are not on this device. Scores reach the lead and the coaches who submitted, once they sync."
    />
  );

  if (agreement.kind === 'too-little-data') {
    return (
      <>
        {leftOut}
        <EmptyState icon="stats-chart-outline" title="Too little data" message={agreement.words} />
      </>
    );
  }
  const { alpha, level, headline, words, players } = agreement;
  return (
    <>
      {leftOut}
      <Card title="How well the staff agree">
        <HStack gap="md">
          <Tile
            size="lg"
            tone={verdictTones[level]}
            value={alpha === null ? '–' : roundedDown(alpha)}
          />
          <VStack grow>
            <Text variant="title" heading={3}>
              {headline}
            </Text>
          </VStack>
          <IconButton
            icon="information-circle-outline"
            label="About this figure"
            onPress={() => setExplaining(!explaining)}
          />
        </HStack>
        <Text>{words}</Text>
        <Text variant="caption">{`Over ${counted(players, 'player')}. No score is ever adjusted.`}</Text>
        {explaining && (
          <Banner message="The figure is Krippendorff's ordinal alpha: 1 is full agreement, and 0 is what chance would give. From 0.8 it is strong, and from 0.667 fair." />
        )}
      </Card>
      <Card title="Pillars, most differently read first">
        <Rows>
          {agreement.pillars.map(({ pillarKey, meanGap, wideGaps, words: finding }) => (
            <Row
              key={pillarKey}
              title={pillars.find(({ key }) => key === pillarKey)?.name ?? pillarKey}
              caption={finding}
              trailing={
                <Tile
                  size="sm"
                  tone={wideGaps > 0 ? 'warning' : 'quiet'}
                  value={meanGap.toFixed(1)}
                />
              }
            />
          ))}
        </Rows>
      </Card>
      <Card title="Each coach against the others">
        <Rows>
          {agreement.coaches.map(({ coachId, offset, words: finding }) => (
            <Row
              key={coachId}
              title={coachName(rows, coachId)}
              caption={finding}
              trailing={offset !== null && <Tile size="sm" value={signed(offset)} />}
            />
          ))}
        </Rows>
      </Card>
    </>
  );
}
