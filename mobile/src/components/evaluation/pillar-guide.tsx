import { countScored } from '@gainline/shared/evaluation/my-score';
import type { Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { HStack, VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Touchable } from '@/components/ui/primitives';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { typography } from '@/constants/typography';
import { useFromEngine } from '@/hooks/store/use-engine';
import { CompareSheet } from './compare-sheet';
import { BLIND_PROMISE } from './wording';

interface Props {
  windows: readonly EvaluationWindow[];
  pillars: readonly Pillar[];
  pillar: Pillar;
  picked: Mark | undefined;
  onTurn: (pillarKey: string) => void;
}

/** Pinned above a squad. Its parts watch the scores apart, so that a tap redraws little. */
export function PillarGuide({ windows, pillars, pillar, picked, onTurn }: Props): ReactElement {
  return (
    <>
      <PillarPills windows={windows} pillars={pillars} pillar={pillar} onTurn={onTurn} />
      <Descriptor pillar={pillar} picked={picked} />
      <Progress windows={windows} pillar={pillar} />
    </>
  );
}

function PillarPills({ windows, pillars, pillar, onTurn }: Omit<Props, 'picked'>): ReactElement {
  const done = useFromEngine(
    useShallow(({ rows, userId }) =>
      pillars.map(({ key }) => countScored(rows, windows, userId, key) === windows.length),
    ),
  );
  const options = pillars.map(({ key, name }, at) => ({ value: key, label: name, done: done[at] }));
  return <Pills label="Pillars" options={options} value={pillar.key} onChange={onTurn} />;
}

function Descriptor({ pillar, picked }: Pick<Props, 'pillar' | 'picked'>): ReactElement {
  const [comparing, setComparing] = useState(false);
  const band = pillar.bands.find(({ level }) => level === picked);
  return (
    <>
      <Touchable onPress={() => setComparing(true)}>
        <HStack justify="space-between">
          <Text variant="strong" numberOfLines={1} style={styles.shrinking}>
            {band ? `${band.level} · ${band.label}` : pillar.name}
          </Text>
          <Text variant="label" color="brand">
            Compare bands
          </Text>
        </HStack>
        <Text variant="caption" numberOfLines={DESCRIPTOR_LINES} style={styles.descriptor}>
          {band?.descriptor ??
            `Tap a band for each player, and its descriptor shows here. ${BLIND_PROMISE}.`}
        </Text>
      </Touchable>
      {comparing && <CompareSheet rubric={pillar} onClose={() => setComparing(false)} />}
    </>
  );
}

function Progress({ windows, pillar }: Pick<Props, 'windows' | 'pillar'>): ReactElement {
  const scored = useFromEngine(({ rows, userId }) =>
    countScored(rows, windows, userId, pillar.key),
  );
  return (
    <HStack gap="ms">
      <VStack grow>
        <ProgressBar label={pillar.name} value={scored} max={windows.length} />
      </VStack>
      <Text variant="overline">{`${scored} of ${windows.length} scored`}</Text>
    </HStack>
  );
}

// A fixed height, so that the rows never move under a coach's thumb.
const DESCRIPTOR_LINES = 3;

const styles = StyleSheet.create({
  descriptor: { minHeight: DESCRIPTOR_LINES * typography.caption.lineHeight },
  shrinking: { flexShrink: 1 },
});
