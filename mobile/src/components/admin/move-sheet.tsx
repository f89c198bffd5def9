import type { AdminPlayer, AdminTeam } from '@gainline/shared/admin/program-overview';
import { counted } from '@gainline/shared/agenda/when';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMovePlayers } from '@/api/admin';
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

const destinationSchema = z.object({ teamId: z.string().min(1, 'Choose a team.') });

export function MoveSheet({ players, teams, onMoved, onClose }: Props): ReactElement {
  const movePlayers = useMovePlayers();
  const form = useForm(destinationSchema, { teamId: '' });
  const count = counted(players.length, 'player');
  const submit = form.submit(async ({ teamId }) => {
    await movePlayers({ teamId, playerIds: players.map(({ id }) => id) });
    showToast(`Moved ${count}`, 'success');
    onClose();
    onMoved();
  });
  return (
    <ConfirmSheet
      title={`Move ${count}`}
      message={`${players.map(({ name }) => name).join(', ')}. Their history goes with them, and the new team's coaches finish any evaluation that is under way.`}
      confirmLabel="Move"
      busy={form.busy}
      onConfirm={submit}
      error={form.error}
      onClose={onClose}
    >
      <RadioChips label="To team" options={choicesOf(teams)} {...form.field('teamId')} />
    </ConfirmSheet>
  );
}
