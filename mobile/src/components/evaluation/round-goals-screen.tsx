import { counted } from '@gainline/shared/agenda/when';
import { windowsOfRound } from '@gainline/shared/evaluation/round';
import { isSealed } from '@gainline/shared/evaluation/window';
import { displayName } from '@gainline/shared/people/squad';
import { setGoalsRemoved } from '@gainline/shared/progress/development-commands';
import { dueDateProblem } from '@gainline/shared/progress/goals';
import { isGoal, makeGoals, nextStepsOf, type NextStep } from '@gainline/shared/progress/next-step';
import { progressAt } from '@gainline/shared/progress/record';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { CheckRow } from '@/components/ui/check-row';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/components/ui/use-go-back';
import { useToday } from '@/hooks/players/use-today';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { Identity } from './identity';
import { LeftOut } from './left-out';
import { NotHere } from './not-here';

/** A next step for each player of a round, reviewed in one list and made into goals at once. */
export function RoundGoalsScreen({ roundId }: { roundId: string }): ReactElement {
  const rows = useRows();
  const today = useToday();
  const record = useRecord();
  const goBack = useGoBack(`/round/${roundId}`);
  const historyLoaded = useSyncStatus((status) => status.historyLoaded);
  const [dueDate, setDueDate] = useState('');
  const [picks, setPicks] = useState<Record<string, { step: NextStep; ticked: boolean }>>({});
  const [changing, setChanging] = useState<NextStep[]>();

  const windows = windowsOfRound(rows, roundId);
  const lines = windows.flatMap(({ id, playerId }) => {
    const seal = rows.get('seals', id);
    const progress = seal && progressAt(rows, seal);
    const steps = progress ? nextStepsOf(progress) : [];
    const step = picks[playerId]?.step ?? steps.find((each) => isGoal(rows, each)) ?? steps[0];
    if (!step) return [];
    const isMade = isGoal(rows, step);
    const isArchived = rows.get('players', playerId)?.archived;
    const ticked = (picks[playerId]?.ticked ?? !isArchived) && !isMade;
    return { steps, step, isMade, isArchived, ticked, name: displayName(rows, playerId) };
  });
  // Which step comes first depends on the evaluation before.
  if (!historyLoaded || !windows.some(isSealed)) {
    return <NotHere title="Goals" message="Goals come from a round with sealed evaluations." />;
  }

  const chosen = lines.filter(({ ticked }) => ticked).map(({ step }) => step);
  const problem = dueDateProblem(dueDate, today);
  const pick = (step: NextStep, ticked: boolean) =>
    setPicks({ ...picks, [step.playerId]: { step, ticked } });
  const add = async () => {
    if (!(await record(makeGoals(chosen, dueDate || null)))) return;
    const undo = () =>
      record(
        setGoalsRemoved(
          chosen.map(({ goalId }) => goalId),
          true,
        ),
      );
    showToast(`Added ${counted(chosen.length, 'goal')}`, 'success', undo);
    goBack();
  };

  return (
    <Screen
      title="Make goals"
      body="list"
      pinned={<Identity caption="The next step on each player's weakest pillar" />}
      bottomBar={
        <VStack grow>
          {problem && <Banner tone="danger" message={problem} />}
          <Button
            label={`Add ${counted(chosen.length, 'goal')}`}
            disabled={chosen.length === 0 || problem !== undefined}
            onPress={add}
          />
        </VStack>
      }
    >
      <CardList
        items={lines}
        keyOf={({ step }) => step.playerId}
        header={
          <>
            <LeftOut
              windows={windows.filter(
                (it) => !lines.some(({ step }) => step.playerId === it.playerId),
              )}
              why={(window) => (isSealed(window) ? 'In the top band throughout' : 'Not sealed yet')}
            />
            <Card>
              <DateField
                optional
                label="Due date for all (optional)"
                value={dueDate}
                error={problem}
                onChange={setDueDate}
              />
            </Card>
          </>
        }
        renderItem={({ steps, step, isMade, isArchived, ticked, name }) => (
          <HStack gap="xs">
            <VStack grow>
              <CheckRow
                title={name}
                caption={`${isMade ? 'Already a goal. ' : isArchived ? 'Archived. ' : ''}${step.title}: ${step.text}`}
                disabled={isMade}
                value={ticked || isMade}
                onChange={(value) => pick(step, value)}
              />
            </VStack>
            <IconButton
              icon="swap-vertical"
              label={`Choose another step for ${name}`}
              onPress={() => setChanging(steps)}
            />
          </HStack>
        )}
      />
      {changing && (
        <Sheet
          title={`Next step for ${displayName(rows, changing[0]?.playerId ?? '')}`}
          onClose={() => setChanging(undefined)}
        >
          <Rows>
            {changing.map((step) => (
              <Row
                key={step.goalId}
                title={step.title}
                caption={step.text}
                onPress={() => {
                  pick(step, true);
                  setChanging(undefined);
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </Screen>
  );
}
