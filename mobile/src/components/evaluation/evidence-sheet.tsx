import { observationsOf, recentMinutes, sealBefore } from '@gainline/shared/evaluation/evidence';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { notationOf } from '@gainline/shared/fitness/notation';
import { joinedResultsOf, seriesOf } from '@gainline/shared/fitness/test-series';
import { displayName } from '@gainline/shared/people/squad';
import { goalsWorkedOn } from '@gainline/shared/progress/goals';
import { attendanceOf, percentOf } from '@gainline/shared/register/attendance';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { useState, type ReactElement } from 'react';
import { dateInBrief } from '@/components/progress/dates';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { HStack, VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/players/use-today';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';

interface Props {
  window: EvaluationWindow;
  pillar: Pillar;
  onClose: () => void;
}

const RECENT_TESTS = 4;

/** What a coach has to go on for one player and pillar. The last band waits to be asked for. */
export function EvidenceSheet({ window, pillar, onClose }: Props): ReactElement {
  const { playerId } = window;
  const rows = useRows();
  const today = useToday();
  const [showsBand, setShowsBand] = useState(false);
  const last = sealBefore(rows, window);
  const since = last?.closedAt ?? 0;
  const lastBand = pillar.bands.find(({ level }) => level === last?.finalBands[pillar.key]);
  const day = (when: number | string): string => dateInBrief(when, today);

  const notes = observationsOf(rows, playerId, useEngine().userId).filter(
    ({ pillarKey, createdAt }) => pillarKey === pillar.key && createdAt > since,
  );
  const goals = goalsWorkedOn(rows, playerId, since).filter(
    ({ pillarKey }) => (pillarKey ?? pillar.key) === pillar.key,
  );
  const tests = seriesOf(joinedResultsOf(rows, playerId))
    .slice(0, RECENT_TESTS)
    .flatMap(({ results: [latest], ...test }) => (latest ? { ...test, ...latest } : []));
  const attendance = attendanceOf(rows, playerId, ({ start }) => start > since);
  const registers = {
    id: 'attendance',
    text: `Here for ${attendance.attended} of ${attendance.of}`,
    aside: `${percentOf(attendance)}%`,
  };

  return (
    <Sheet
      title={`${displayName(rows, playerId)}: ${pillar.name}`}
      onClose={onClose}
      footer={<Button grow label="Back to scoring" onPress={onClose} />}
    >
      <Facts
        title={last ? `Your notes since ${day(since)}` : 'Your notes'}
        none="None on this pillar. Add them from a profile, the Run Sheet or Match Command."
        facts={notes.map(({ id, text, createdAt }) => ({ id, text, aside: day(createdAt) }))}
      />
      <Facts
        title="Goals worked on"
        facts={goals.map(({ id, text, status }) => ({
          id,
          text,
          aside: status === 'achieved' ? 'Achieved' : 'Active',
        }))}
      />
      <Facts
        title={last ? `Attendance since ${day(since)}` : 'Attendance'}
        facts={attendance.of > 0 ? [registers] : []}
      />
      <Facts
        title="Recent minutes"
        facts={recentMinutes(rows, playerId).map(({ id, opponent, start, minutes }) => ({
          id,
          text: dotted(`v ${opponent}`, day(start)),
          aside: `${minutes} min`,
        }))}
      />
      <Facts
        title="Latest tests"
        facts={tests.map(({ id, name, date, value, unit }) => ({
          id,
          text: dotted(name, day(date)),
          aside: notationOf({ name, unit }).show(value),
        }))}
      />
      {lastBand && showsBand && (
        <Facts
          title="Last sealed band"
          facts={[{ id: 'band', text: `${lastBand.level} · ${lastBand.label}`, aside: day(since) }]}
        />
      )}
      {lastBand && (
        <Button
          variant="outline"
          label={`${showsBand ? 'Hide' : 'Show'} the last sealed band`}
          onPress={() => setShowsBand(!showsBand)}
        />
      )}
    </Sheet>
  );
}

interface FactsProps {
  title: string;
  facts: { id: string; text: string; aside: string }[];
  /** Without it, an empty section is left out. */
  none?: string;
}

function Facts({ title, facts, none }: FactsProps): ReactElement | null {
  if (facts.length === 0 && !none) return null;
  return (
    <VStack gap="xs">
      <Text variant="overline" heading={3}>
        {title}
      </Text>
      {facts.length === 0 && <Text variant="caption">{none}</Text>}
      {facts.map(({ id, text, aside }) => (
        <HStack key={id} gap="md" align="baseline">
          <VStack grow>
            <Text>{text}</Text>
          </VStack>
          <Text variant="label" color="secondary">
            {aside}
          </Text>
        </HStack>
      ))}
    </VStack>
  );
}
