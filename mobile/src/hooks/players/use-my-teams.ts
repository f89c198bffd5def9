import { byName } from '@gainline/shared/people/player-search';
import type { Team } from '@gainline/shared/people/team';
import { useMe } from '../store/use-me';
import { useAllRows } from '../store/use-rows';

export function useMyTeams({ archivedToo = false } = {}): Team[] {
  const { id } = useMe();
  return useAllRows('teams')
    .filter(({ coachIds, archived }) => coachIds.includes(id) && (archivedToo || !archived))
    .sort(byName);
}
