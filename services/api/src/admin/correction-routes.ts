import { accountChangeSchema, programChangeSchema } from '@gainline/shared/admin/corrections';
import { programOf } from '@gainline/shared/people/program';
import type { Routes } from '../http/routes';
import { correctAccount } from './accounts';
import { config, done, nothing, params, writeAsAdmin } from './admin-write';

export const correctionRoutes: Routes = (app, services) => {
  app.patch(
    '/api/admin/accounts/:id',
    {
      config,
      schema: {
        summary: "Correct a coach's name or e-mail",
        params,
        body: accountChangeSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) =>
        correctAccount(tx, request.params.id, request.body),
      ).then(nothing),
  );

  app.patch(
    '/api/admin/program',
    {
      config,
      schema: {
        summary: "Correct the program's name or time zone",
        body: programChangeSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, async (tx) => {
        const program = await tx.read(programOf);
        if (program) tx.put({ table: 'programs', row: { ...program, ...request.body } });
      }).then(nothing),
  );
};
