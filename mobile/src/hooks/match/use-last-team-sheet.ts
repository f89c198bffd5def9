import { lastTeamSheet } from '@gainline/shared/match/setup-commands';
import { useRows } from '../store/use-rows';

export function useLastTeamSheet(matchId: string): ReturnType<typeof lastTeamSheet> {
  return lastTeamSheet(useRows(), matchId);
}
