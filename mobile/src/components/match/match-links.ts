import { router } from 'expo-router';

export function openMatchPage(matchId: string, page: 'timeline' | 'team-sheet' | 'summary'): void {
  router.navigate(`/match/${matchId}/${page}`);
}
