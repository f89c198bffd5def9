import { fixturesImportedSchema, type FixturesImported } from '@gainline/shared/imports/fixtures';
import type { ListFile } from '@gainline/shared/imports/list';
import { callApi } from './client';

export const fixturePreviewPath = (teamId: string): string =>
  `/api/teams/${teamId}/fixtures/preview`;

export function importFixtures(teamId: string, body: ListFile): Promise<FixturesImported> {
  return callApi(`/api/teams/${teamId}/fixtures`, fixturesImportedSchema, { body });
}
