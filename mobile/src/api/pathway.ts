import { newsSince, pathToNews } from '@gainline/shared/pathway/news';
import { NOT_SHARED, pathwaySchema, type Pathway } from '@gainline/shared/pathway/pathway';
import type {
  Answer,
  GoalProposal,
  NewRequest,
  NewTake,
} from '@gainline/shared/pathway/player-writes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { clearAlerts, showAlert } from '@/lib/local-notifications';
import { signOut } from '@/lib/session';
import { ApiError } from './call-server';
import { callApi } from './client';
import { pathwayNudges } from './pathway-nudges';
import { queryClient } from './query-client';
import { useChange, type Change } from './use-change';

const queryKey = ['pathway'];

/** What was already there when the app opened is left to the bell. */
function announceNews(pathway: Pathway): void {
  const before = queryClient.getQueryData<Pathway | null>(queryKey);
  for (const news of before ? newsSince(before, pathway) : []) {
    void showAlert({ id: news.id, title: news.title, path: pathToNews(pathway, news) });
  }
}

/** Null is an answer rather than a failure, so that it replaces what was on show. */
async function readPathway(): Promise<Pathway | null> {
  try {
    const pathway = await callApi('/api/pathway', pathwaySchema);
    announceNews(pathway);
    return pathway;
  } catch (error) {
    const code = error instanceof ApiError && error.code;
    if (code === NOT_SHARED) {
      await clearAlerts();
      return null;
    }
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

export const useAnswer = (): Change<Answer> =>
  useChange(queryKey, (body) => ({ path: '/api/pathway/answers', body }));

export const useMarkRead = (): Change<string[]> =>
  useChange(queryKey, (ids) => ({ path: '/api/pathway/read', body: { ids } }));
