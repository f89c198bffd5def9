import { router } from 'expo-router';

const pages = {
  'team-sheet': 'team-sheet',
  summary: 'summary',
  'line-up': 'summary?tab=line-up',
  timeline: 'timeline',
} as const;

export function openMatchPage(matchId: string, page: keyof typeof pages): void {
  router.navigate(`/match/${matchId}/${pages[page]}`);
}
