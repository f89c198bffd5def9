import type { Goal } from '@gainline/shared/pathway/goal';
import type { Player } from '@gainline/shared/people/player';
import { setGoalsRemoved, setGoalStatus } from '@gainline/shared/progress/development-commands';
import { goalsOf } from '@gainline/shared/progress/goals';
import { currentStandard } from '@gainline/shared/standard/standard';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dateInBrief } from '@/components/progress/dates';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { HStack, VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/metrics';
import { useToday } from '@/hooks/players/use-today';
import { useRecord } from '@/hooks/store/use-record';
import { useRows, useRowsWhere } from '@/hooks/store/use-rows';
import { ProposalCard, RequestCard } from './answer-cards';
import { GoalSheet } from './goal-sheet';

const sections = [
  { status: 'active', title: 'Working on' },
  { status: 'achieved', title: 'Achieved' },
  { status: 'declined', title: 'Declined' },
] as const;

export function GoalsTab({ player }: { player: Player }): ReactElement {
  const today = useToday();
  const goals = goalsOf(useRows(), player.id);
  const requests = useRowsWhere('requests', 'playerId', player.id).filter(
    ({ status }) => status === 'pending',
  );
  const [sheet, setSheet] = useState<{ goal?: Goal }>();
  const goalsThatAre = (status: Goal['status']) => goals.filter((goal) => goal.status === status);
  const add = { label: 'Add goal', icon: 'add', onPress: () => setSheet({}) } as const;

  return (
    <>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} today={today} />
      ))}
      {goalsThatAre('proposed').map((goal) => (
        <ProposalCard key={goal.id} goal={goal} today={today} />
      ))}
      {sections.map(
        ({ status, title }) =>
          goalsThatAre(status).length > 0 && (
            <Card key={status} title={title}>
              <Rows>
                {goalsThatAre(status).map((goal) => (
                  <ListedGoal
                    key={goal.id}
                    goal={goal}
                    today={today}
                    onEdit={() => setSheet({ goal })}
                  />
                ))}
              </Rows>
            </Card>
          ),
      )}
      {goals.length + requests.length > 0 ? (
        <Button variant="outline" {...add} />
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="flag-outline"
            title="No goals yet"
            message="Agree one or two things to work on before the next evaluation."
            action={add}
          />
        </OnceLoaded>
      )}
      {sheet && (
        <GoalSheet playerId={player.id} goal={sheet.goal} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}

function ListedGoal({ goal, today, onEdit }: { goal: Goal; today: string; onEdit: () => void }) {
  const { id, text, status, dueDate, proposedBy, pillarKey } = goal;
  const record = useRecord();
  const pillar = currentStandard(useRows())?.pillars.find(({ key }) => key === pillarKey);
  const remove = async () => {
    if (!(await record(setGoalsRemoved([id], true)))) return;
    showToast('Goal removed', 'neutral', () => record(setGoalsRemoved([id], false)));
  };
  const active = status === 'active';
  const overdue = active && dueDate !== null && dueDate < today;
  const due = active && dueDate && `${overdue ? 'Was due' : 'Due'} ${dateInBrief(dueDate, today)}`;
  const origin = proposedBy === 'player' ? "Player's idea" : 'Set by a coach';
  const step = active
    ? ({ label: 'Mark achieved', icon: 'checkmark', to: 'achieved' } as const)
    : ({ label: 'Make active', icon: 'arrow-undo-outline', to: 'active' } as const);
  return (
    <VStack gap="xxs" style={styles.goal}>
      <Text variant="strong">{text}</Text>
      <Text variant="caption" color={overdue ? 'warning' : undefined}>
        {dotted(pillar?.name, due, origin)}
      </Text>
      <HStack wrap style={styles.actions}>
        <Button
          size="small"
          variant="quiet"
          icon={step.icon}
          label={step.label}
          spokenLabel={`${step.label}: ${text}`}
          onPress={() => record(setGoalStatus(id, step.to))}
        />
        <Button
          size="small"
          variant="link"
          label="Edit"
          spokenLabel={`Edit: ${text}`}
          onPress={onEdit}
        />
        <Button
          size="small"
          variant="link"
          label="Remove"
          spokenLabel={`Remove: ${text}`}
          onPress={remove}
        />
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  goal: { paddingVertical: space.ms },
  actions: { marginTop: space.xs },
});
