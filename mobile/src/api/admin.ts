import type { AccountChange, ProgramChange } from '@gainline/shared/admin/corrections';
import {
  programOverviewSchema,
  type AdminAccount,
  type AlsoPlaysFor,
  type Move,
  type NewAccountDetails,
  type ProgramOverview,
  type TeamChange,
} from '@gainline/shared/admin/program-overview';
import { squadImportedSchema, type SquadImport } from '@gainline/shared/imports/squad';
import { issuedLinkSchema, type IssuedLink } from '@gainline/shared/people/account';
import type { NewSeason, SeasonChange } from '@gainline/shared/season/new-season';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { saveFile } from '@/lib/files';
import { currentDevice } from '@/lib/session';
import { fetchFile } from './call-server';
import { callApi } from './client';
import { queryClient } from './query-client';
import { useChange, useChangeWithReply, type Change } from './use-change';

const queryKey = ['admin'];

export function useProgramOverview(): UseQueryResult<ProgramOverview> {
  const queryFn = () => callApi('/api/admin/overview', programOverviewSchema);
  return useQuery({ queryKey, queryFn }, queryClient);
}

export const useIssueAccount = (): Change<NewAccountDetails, IssuedLink> =>
  useChangeWithReply(queryKey, issuedLinkSchema, (body) => ({
    path: '/api/admin/accounts',
    body,
  }));

export const useResetPassword = (): Change<string, IssuedLink> =>
  useChangeWithReply(queryKey, issuedLinkSchema, (id) => ({
    path: `/api/admin/accounts/${id}/reset-password`,
    method: 'POST',
  }));

export const useSetRole = (): Change<Pick<AdminAccount, 'id' | 'role'>> =>
  useChange(queryKey, ({ id, ...body }) => ({
    path: `/api/admin/accounts/${id}/role`,
    method: 'PUT',
    body,
  }));

export const useCorrectAccount = (): Change<AccountChange & { id: string }> =>
  useChange(queryKey, ({ id, ...body }) => ({
    path: `/api/admin/accounts/${id}`,
    method: 'PATCH',
    body,
  }));

export const useCorrectProgram = (): Change<ProgramChange> =>
  useChange(queryKey, (body) => ({ path: '/api/admin/program', method: 'PATCH', body }));

export const useRemoveAccount = (): Change<string> =>
  useChange(queryKey, (id) => ({ path: `/api/admin/accounts/${id}`, method: 'DELETE' }));

export const useChangeTeam = (): Change<TeamChange & { id: string }> =>
  useChange(queryKey, ({ id, ...body }) => ({
    path: `/api/admin/teams/${id}`,
    method: 'PATCH',
    body,
  }));

export const useStartSeason = (): Change<NewSeason> =>
  useChange(queryKey, (body) => ({ path: '/api/admin/seasons', body }));

export const useCorrectSeason = (): Change<SeasonChange & { id: string }> =>
  useChange(queryKey, ({ id, ...body }) => ({
    path: `/api/admin/seasons/${id}`,
    method: 'PATCH',
    body,
  }));

export const useSetAlsoPlaysFor = (): Change<AlsoPlaysFor> =>
  useChange(queryKey, (body) => ({ path: '/api/admin/players/also-plays-for', body }));

export const useMovePlayers = (): Change<Move> =>
  useChange(queryKey, (body) => ({ path: '/api/admin/players/move', body }));

export const useErasePlayer = (): Change<string> =>
  useChange(queryKey, (id) => ({ path: `/api/admin/players/${id}`, method: 'DELETE' }));

export const useImportSquad = (): Change<SquadImport, { added: number }> =>
  useChangeWithReply(queryKey, squadImportedSchema, (body) => ({
    path: '/api/admin/import',
    body,
  }));

async function download(path: string, name: string): Promise<void> {
  saveFile(name, await fetchFile((await currentDevice()).server, path));
}

export const downloadEvaluations = (): Promise<void> =>
  download('/api/admin/evaluations.csv', 'evaluations.csv');

export const downloadPlayerRecord = ({ id, name }: { id: string; name: string }): Promise<void> =>
  download(`/api/admin/players/${id}/record`, `${name}.json`);
