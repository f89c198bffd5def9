import { progressOf, scoreOf, workingSheet } from '@gainline/shared/evaluation/my-score';
import { markPillar, type Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { HStack, VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { space, target } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import { useEditDraft, useFromMySheet } from '@/hooks/evaluation/use-my-sheet';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { BandPicker } from './band-picker';
import { CompareSheet } from './compare-sheet';
import { ManagedScreen } from './managed-screen';
import { NotObservedToggle } from './small-actions';
import type { RoundProps } from './subject';
import { SubmitAllButton } from './submit-all-button';
import { BLIND_PROMISE, CHANGES_UNSUBMITTED } from './wording';

type Windows = readonly EvaluationWindow[];

function countScored(rows: RowReader, windows: Windows, userId: string, key: string): number {
  return windows.filter(({ id }) =>
    Object.hasOwn(workingSheet(scoreOf(rows, id, userId)).pillars, key),
  ).length;
}

/** One pillar across the squad. It opens on the first pillar that is not finished. */
export function RoundByPillar(round: RoundProps): ReactElement | null {
  const { title, windows, scorable, pillars, onSwitch } = round;
  const { rows, userId } = useEngine();
  const [pillar, setPillar] = useState(
    () =>
      pillars.find(({ key }) => countScored(rows, scorable, userId, key) < scorable.length) ??
      pillars.at(-1),
  );
  const [lastPicked, setLastPicked] = useState<Mark>();
  if (!pillar) return null;

  const turnTo = (key: string) => {
    setPillar(pillars.find((each) => each.key === key));
    setLastPicked(undefined);
  };
  const next = pillars[pillars.findIndex(({ key }) => key === pillar.key) + 1];
  return (
    <ManagedScreen
      title={title}
      windows={windows}
      body="list"
      pinned={<PillarGuide {...round} pillar={pillar} picked={lastPicked} onTurn={turnTo} />}
      bottomBar={
        <>
          <Button grow variant="quiet" label="By player" onPress={onSwitch} />
          {next ? (
            <Button grow label="Next pillar" onPress={() => turnTo(next.key)} />
          ) : (
            <SubmitAllButton windows={scorable} onSubmitted={onSwitch} />
          )}
        </>
      }
    >
      <SquadList key={pillar.key} windows={scorable} pillar={pillar} onPick={setLastPicked} />
    </ManagedScreen>
  );
}

interface GuideProps extends RoundProps {
  pillar: Pillar;
  picked: Mark | undefined;
  onTurn: (pillarKey: string) => void;
}

function PillarGuide({ scorable, pillars, pillar, picked, onTurn }: GuideProps): ReactElement {
  const { userId } = useEngine();
  const rows = useRows('staffScores');
  const [comparing, setComparing] = useState(false);
  const scored = (key: string) => countScored(rows, scorable, userId, key);
  const band = pillar.bands.find(({ level }) => level === picked);
  return (
    <>
      <Pills
        label="Pillars"
        value={pillar.key}
        onChange={onTurn}
        options={pillars.map(({ key, name }) => ({
          value: key,
          label: name,
          done: scored(key) === scorable.length,
        }))}
      />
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
      <HStack gap="ms">
        <VStack grow>
          <ProgressBar label={pillar.name} value={scored(pillar.key)} max={scorable.length} />
        </VStack>
        <Text variant="overline">{`${scored(pillar.key)} of ${scorable.length} scored`}</Text>
      </HStack>
      {comparing && <CompareSheet rubric={pillar} onClose={() => setComparing(false)} />}
    </>
  );
}

interface LineProps {
  pillar: Pillar;
  onPick: (mark: Mark | undefined) => void;
}

function SquadList({ windows, ...line }: LineProps & { windows: Windows }): ReactElement {
  return (
    <CardList
      items={windows}
      keyOf={({ id }) => id}
      renderItem={(window) => <SquadLine window={window} {...line} />}
    />
  );
}

function SquadLine({ window, pillar, onPick }: LineProps & { window: EvaluationWindow }) {
  const player = useRow('players', window.playerId);
  const mark = useFromMySheet(window.id, (sheet) => sheet.pillars[pillar.key]);
  const isEdited = useFromEngine(
    ({ rows, userId }) =>
      window.submittedBy.includes(userId) && progressOf(rows, window, userId).stage === 'edited',
  );
  const edit = useEditDraft(window.id);
  const name = player?.name ?? 'A player';
  const pick = (picked: Mark | undefined) =>
    void edit(markPillar(pillar.key, picked)).then(() => onPick(picked));

  return (
    <VStack gap="xxs" style={styles.line}>
      <HStack>
        <Touchable onPress={() => router.push(`/evaluation/${window.id}`)} style={styles.name}>
          <Text variant="strong">
            {`${name} `}
            <Text variant="caption">{player?.position}</Text>
          </Text>
          {isEdited && (
            <Text variant="small" color="warning">
              {CHANGES_UNSUBMITTED}
            </Text>
          )}
        </Touchable>
        <NotObservedToggle subject={name} mark={mark} onChange={pick} />
      </HStack>
      <BandPicker label={name} bands={pillar.bands} value={mark} onPick={pick} />
    </VStack>
  );
}

// A fixed height, so that the rows never move under a coach's thumb.
const DESCRIPTOR_LINES = 3;

const styles = StyleSheet.create({
  descriptor: { minHeight: DESCRIPTOR_LINES * typography.caption.lineHeight },
  shrinking: { flexShrink: 1 },
  line: { paddingBottom: space.ms },
  name: { flex: 1, justifyContent: 'center', minHeight: target.min },
});
