import type { Team } from '@gainline/shared/people/team';
import { useState } from 'react';
import { useMyTeams } from '../players/use-my-teams';
import { useCalendarTeam } from './use-calendar-team';

/** One of the coach's teams: the calendar's or their only one, until they choose another. */
export function useTeamChoice(): {
  teams: Team[];
  team: Team | undefined;
  choose: (teamId: string) => void;
} {
  const teams = useMyTeams();
  const [shown] = useCalendarTeam();
  const [chosenId, choose] = useState<string>();
  const only = teams.length === 1 ? teams[0] : undefined;
  return { teams, team: teams.find(({ id }) => id === chosenId) ?? shown ?? only, choose };
}
