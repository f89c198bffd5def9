import { newAccountSchema } from '@gainline/shared/admin/program-overview';
import { issuedLinkSchema } from '@gainline/shared/people/account';
import { addAccount } from '../accounts/add-account';
import { coachOf } from '../accounts/guards';
import { invite } from '../accounts/link-mail';
import { Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { dismiss, endPassword, setRole } from './accounts';
import { config, done, nothing, params, writeAsAdmin } from './admin-write';

const response = { 200: issuedLinkSchema };

export const staffRoutes: Routes = (app, services) => {
  app.post(
    '/api/admin/accounts',
    {
      config,
      schema: {
        summary: "Issue a coach's account, and get the one-time link that sets its password",
        body: newAccountSchema,
        response,
      },
    },
    async (request) => {
      const account = { ...request.body, passwordHash: null };
      const id = await writeAsAdmin(services, request, (tx) => addAccount(tx, account));
      return invite(services, id);
    },
  );

  app.post(
    '/api/admin/accounts/:id/reset-password',
    {
      config,
      schema: {
        summary: "End a colleague's password and sign-ins, and get a one-time link for a new one",
        params,
        response,
      },
    },
    async (request) => {
      const { id } = request.params;
      if (id === coachOf(request).userId) {
        throw new Problem(400, 'invalid', 'Change your own password in Settings.');
      }
      await writeAsAdmin(services, request, (tx) => endPassword(tx, id));
      return invite(services, id);
    },
  );

  app.put(
    '/api/admin/accounts/:id/role',
    {
      config,
      schema: {
        summary: 'Make an account an admin, or a coach only',
        params,
        body: newAccountSchema.pick({ role: true }),
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) =>
        setRole(tx, request.params.id, request.body.role),
      ).then(nothing),
  );

  app.delete(
    '/api/admin/accounts/:id',
    {
      config,
      schema: { summary: 'Remove an account and sign it out everywhere', params, response: done },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) => dismiss(tx, request.params.id)).then(nothing),
  );
};
