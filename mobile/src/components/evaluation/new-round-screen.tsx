import { counted } from '@gainline/shared/agenda/when';
import { openRound, openWindowOf } from '@gainline/shared/evaluation/window-commands';
import { roundForm } from '@gainline/shared/evaluation/window-form';
import { byName } from '@gainline/shared/people/player-search';
import { squadOf } from '@gainline/shared/people/squad';
import type { Team } from '@gainline/shared/people/team';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { choicesOf, toggled } from '@/components/ui/choice';
import { VStack } from '@/components/ui/layout';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { RadioChips } from '@/components/ui/pills';
import { Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useEngine } from '@/hooks/store/use-engine';
import { useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';
import { NotHere } from './not-here';
import { TermsCard, usualTerms } from './terms-fields';

export function NewRoundScreen(): ReactElement {
  const teams = useMyTeams();
  if (!teams[0]) return <NotHere title="New round" message="Ask your admin to give you a team." />;
  return <RoundForm teams={teams} firstTeam={teams[0]} />;
}

function RoundForm({ teams, firstTeam }: { teams: Team[]; firstTeam: Team }): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const rows = useRows();
  const save = useSave();
  const [opened, setOpened] = useState(false);

  const playersIn = (teamId: string) =>
    squadOf(rows, teamId)
      .filter(({ archived }) => !archived)
      .sort(byName);
  const freeIn = (teamId: string) =>
    playersIn(teamId).flatMap(({ id }) => (openWindowOf(rows, id, now) ? [] : id));

  const form = useForm(roundForm(now), {
    ...usualTerms(firstTeam, userId, now),
    teamId: firstTeam.id,
    name: format(now, "MMMM 'round'"),
    playerIds: freeIn(firstTeam.id),
  });
  const team = teams.find(({ id }) => id === form.values.teamId) ?? firstTeam;
  const [squad, free] = [playersIn(team.id), freeIn(team.id)];
  const players = form.field('playerIds');
  const chosen = players.value.filter((id) => free.includes(id));
  const allChosen = chosen.length === free.length;

  const chooseTeam = (teamId: string) => {
    const raterIds = teams.find(({ id }) => id === teamId)?.coachIds ?? [];
    form.set({ teamId, raterIds, leadCoachId: userId, playerIds: freeIn(teamId) });
  };
  const open = form.submit(async (round) => {
    const id = newId();
    await save(openRound({ ...round, id, teamName: team.name }));
    setOpened(true);
    router.replace(`/round/${id}`);
  });
  const problem =
    form.error ??
    (['name', 'raterIds', 'day', 'time', 'playerIds'] as const)
      .map((name) => form.field(name).error)
      .find(Boolean);

  return (
    <Screen
      title="New round"
      bottomBar={
        <VStack grow>
          {problem ? <Banner tone="danger" message={problem} /> : null}
          <Button
            label={`Open for ${counted(chosen.length, 'player')}`}
            busy={form.busy}
            onPress={open}
          />
        </VStack>
      }
    >
      <Card title="Round">
        <VStack gap="md">
          <TextField label="Name" {...form.field('name')} />
          {teams.length > 1 && (
            <RadioChips
              label="Team"
              options={choicesOf(teams)}
              value={team.id}
              onChange={chooseTeam}
            />
          )}
        </VStack>
      </Card>
      <TermsCard coachIds={team.coachIds} field={form.field} />
      <Card
        title={`Players · ${chosen.length} of ${squad.length}`}
        action={
          free.length > 0
            ? {
                label: allChosen ? 'Clear all' : 'Choose all',
                onPress: () => players.onChange(allChosen ? [] : free),
              }
            : undefined
        }
      >
        {squad.length === 0 && (
          <Text color="secondary">{`${team.name} has no players. Add them on the Players tab.`}</Text>
        )}
        <Rows>
          {squad.map(({ id, name, position }) => (
            <CheckRow
              key={id}
              title={name}
              caption={free.includes(id) ? (position ?? '') : 'Already has an open evaluation'}
              disabled={!free.includes(id)}
              value={chosen.includes(id)}
              onChange={() => players.onChange(toggled(chosen, id))}
            />
          ))}
        </Rows>
      </Card>
      <LeaveGuard active={form.dirty && !form.busy && !opened} />
    </Screen>
  );
}
