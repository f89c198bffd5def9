import { NOT_SHARED, pathwaySchema, type Pathway } from '@gainline/shared/pathway/pathway';
import type { GoalProposal, NewRequest, NewTake } from '@gainline/shared/pathway/player-writes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { signOut } from '@/lib/session';
import { ApiError } from './call-server';
import { callApi } from './client';
import { useChange, type Change } from './use-change';
import { pathwayNudges } from './pathway-nudges';
import { queryClient } from './query-client';

const queryKey = ['pathway'];

/** Null is an answer rather than a failure, so that it replaces what was on show. */
async function readPathway(): Promise<Pathway | null> {
  try {
    return await callApi('/api/pathway', pathwaySchema);
  } catch (error) {
    const code = error instanceof ApiError && error.code;
    if (code === NOT_SHARED) return null;
    if (code === 'signedOut') await signOut();
    throw error;
  }
}

pathwayNudges.subscribe(() => void queryClient.invalidateQueries({ queryKey }));

/** The pathway, or null while it is not shared. It is held in memory only. */
export function usePathway(): UseQueryResult<Pathway | null> {
  return useQuery({ queryKey, queryFn: readPathway, staleTime: 5000 }, queryClient);
}

export const useAddTake = (): Change<NewTake> =>
  useChange(queryKey, (body) => ({ path: '/api/pathway/takes', body }));

export const useProposeGoal = (): Change<GoalProposal> =>
  useChange(queryKey, (body) => ({ path: '/api/pathway/goals', body }));

export const useAskForEvaluation = (): Change<NewRequest> =>
  useChange(queryKey, (body) => ({ path: '/api/pathway/requests', body }));

export const useMarkRead = (): Change<string[]> =>
  useChange(queryKey, (ids) => ({ path: '/api/pathway/read', body: { ids } }));
