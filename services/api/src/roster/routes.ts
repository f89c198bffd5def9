import { listFileSchema } from '@gainline/shared/imports/list';
import {
  squadImportedSchema,
  squadImportSchema,
  squadPreviewSchema,
} from '@gainline/shared/imports/squad';
import { coachOf } from '../accounts/guards';
import type { Routes } from '../http/routes';
import { UPLOAD_BYTES, uploadRateLimit } from '../lists/upload';
import { importSquad, previewSquad } from './import-squad';

const upload = {
  config: { access: 'admin', rateLimit: uploadRateLimit },
  bodyLimit: UPLOAD_BYTES,
} as const;

export const rosterRoutes: Routes = (app, services) => {
  app.post(
    '/api/admin/import/preview',
    {
      ...upload,
      schema: {
        summary: 'Show how a squad list would be read, and change nothing',
        body: listFileSchema,
        response: { 200: squadPreviewSchema },
      },
    },
    (request) => previewSquad(services, coachOf(request).programId, request.body),
  );

  app.post(
    '/api/admin/import',
    {
      ...upload,
      schema: {
        summary: "Add a squad list's new players and teams: all of them or none",
        body: squadImportSchema,
        response: { 200: squadImportedSchema },
      },
    },
    async (request) => ({ added: await importSquad(services, request, request.body) }),
  );
};
