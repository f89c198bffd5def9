import { countScored, progressOf } from '@gainline/shared/evaluation/my-score';
import { markPillar, type Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { space, target } from '@/constants/metrics';
import { useEditDraft, useFromMySheet } from '@/hooks/evaluation/use-my-sheet';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useRow } from '@/hooks/store/use-rows';
import { BandPicker } from './band-picker';
import { EvidenceSheet } from './evidence-sheet';
import { ManagedScreen } from './managed-screen';
import { PillarGuide } from './pillar-guide';
import { RoundDeadlines } from './round-deadlines';
import { ScoringBanners } from './scoring-banners';
import { NotObservedToggle } from './small-actions';
import type { RoundProps } from './subject';
import { SubmitAllButton } from './submit-all-button';
import { CHANGES_UNSUBMITTED } from './wording';

type Windows = readonly EvaluationWindow[];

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
  const [studied, setStudied] = useState<EvaluationWindow>();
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
      pinned={
        <PillarGuide
          windows={scorable}
          pillars={pillars}
          pillar={pillar}
          picked={lastPicked}
          onTurn={turnTo}
        />
      }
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
      <SquadList
        key={pillar.key}
        windows={scorable}
        round={windows}
        pillar={pillar}
        onPick={setLastPicked}
        onEvidence={setStudied}
      />
      {studied && (
        <EvidenceSheet window={studied} pillar={pillar} onClose={() => setStudied(undefined)} />
      )}
    </ManagedScreen>
  );
}

interface LineProps {
  pillar: Pillar;
  onPick: (mark: Mark | undefined) => void;
  onEvidence: (window: EvaluationWindow) => void;
}

function SquadList({
  windows,
  round,
  ...line
}: LineProps & { windows: Windows; round: Windows }): ReactElement {
  return (
    <CardList
      items={windows}
      header={
        <>
          <RoundDeadlines windows={round} />
          <ScoringBanners windows={round} />
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(window) => <SquadLine window={window} {...line} />}
    />
  );
}

function SquadLine({
  window,
  pillar,
  onPick,
  onEvidence,
}: LineProps & { window: EvaluationWindow }) {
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
            <Text variant="caption">{player?.archived ? 'Archived' : player?.position}</Text>
          </Text>
          {isEdited && (
            <Text variant="small" color="warning">
              {CHANGES_UNSUBMITTED}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon="document-text-outline"
          iconSize={22}
          color="brand"
          label={`Evidence: ${name}`}
          onPress={() => onEvidence(window)}
        />
        <NotObservedToggle subject={name} mark={mark} onChange={pick} />
      </HStack>
      <BandPicker label={name} bands={pillar.bands} value={mark} onPick={pick} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.ms },
  name: { flex: 1, justifyContent: 'center', minHeight: target.min },
});
