import type { AdminPlayer, AdminTeam } from '@gainline/shared/admin/program-overview';
import { counted } from '@gainline/shared/agenda/when';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMovePlayers, useSetAlsoPlaysFor } from '@/api/admin';
import { choicesOf } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { RadioChips } from '@/components/ui/pills';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';

interface Props {
  players: AdminPlayer[];
  teams: AdminTeam[];
  onMoved: () => void;
  onClose: () => void;
}

const changes = [
  { value: 'move', label: 'Move to' },
  { value: 'start', label: 'Also play for' },
  { value: 'stop', label: 'Stop playing for' },
] as const;

const effects: Record<string, string> = {
  move: "Their history goes with them, and the new team's coaches finish any evaluation that is under way.",
  start: "That team's coaches can then pick and evaluate them, and see their whole record.",
  stop: "That team's coaches keep only their names, on past team sheets.",
};

const formSchema = z.object({
  change: z.enum(['move', 'start', 'stop']),
  teamId: z.string().min(1, 'Choose a team.'),
});

export function MoveSheet({ players, teams, onMoved, onClose }: Props): ReactElement {
  const movePlayers = useMovePlayers();
  const setAlsoPlaysFor = useSetAlsoPlaysFor();
  const form = useForm(formSchema, { change: 'move', teamId: '' });
  const count = counted(players.length, 'player');
  const isMove = form.values.change === 'move';
  const submit = form.submit(async ({ change, teamId }) => {
    const chosen = { teamId, playerIds: players.map(({ id }) => id) };
    await (isMove
      ? movePlayers(chosen)
      : setAlsoPlaysFor({ ...chosen, plays: change === 'start' }));
    showToast(isMove ? `Moved ${count}` : `Saved the teams of ${count}`, 'success');
    onClose();
    onMoved();
  });
  return (
    <ConfirmSheet
      title={`Move ${count}`}
      message={`${players.map(({ name }) => name).join(', ')}. ${effects[form.values.change ?? 'move']}`}
      confirmLabel={isMove ? 'Move' : 'Save'}
      busy={form.busy}
      onConfirm={submit}
      error={form.error}
      onClose={onClose}
    >
      <RadioChips label="Change" options={changes} {...form.field('change')} />
      <RadioChips
        label="Team"
        options={choicesOf(teams.filter(({ archived }) => !archived))}
        {...form.field('teamId')}
      />
    </ConfirmSheet>
  );
}
