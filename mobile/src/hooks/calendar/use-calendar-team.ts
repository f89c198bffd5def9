import type { Team } from '@gainline/shared/people/team';
import { z } from 'zod';
import { useMyTeams } from '../players/use-my-teams';
import { useNote } from '../store/use-note';

const idSchema = z.string();

/** The team that the calendar is narrowed to, or undefined where it shows them all. */
export function useCalendarTeam(): [Team | undefined, (teamId: string | undefined) => void] {
  const teams = useMyTeams();
  const [teamId, setTeamId] = useNote('calendar-team', idSchema);
  return [teams.find(({ id }) => id === teamId), setTeamId];
}
