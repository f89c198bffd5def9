import type { MatchStatus } from '@gainline/shared/match/match-state';
import { router } from 'expo-router';

/** A match that has been played opens at its result. */
export function openEvent(id: string, status?: MatchStatus): void {
  router.push(status === 'finished' ? `/match/${id}/summary` : `/event/${id}`);
}

export function openNewEvent(day: string): void {
  router.push({ pathname: '/event/new', params: { day } });
}
