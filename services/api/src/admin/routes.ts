import {
  moveSchema,
  programOverviewSchema,
  teamDetailsSchema,
} from '@gainline/shared/admin/program-overview';
import { coachOf } from '../accounts/guards';
import type { Routes } from '../http/routes';
import { Workspace } from '../ledger/workspace';
import { rosterRoutes } from '../roster/routes';
import { staffRoutes } from './account-routes';
import { config, done, nothing, params, writeAsAdmin } from './admin-write';
import { dataRoutes } from './data-routes';
import { readOverview } from './overview';
import { standardRoutes } from './standard-routes';
import { movePlayers, saveTeam } from './teams';

export const adminRoutes: Routes = async (app, services, io) => {
  for (const addRoutes of [staffRoutes, dataRoutes, rosterRoutes, standardRoutes]) {
    await addRoutes(app, services, io);
  }

  app.get(
    '/api/admin/overview',
    {
      config,
      schema: {
        summary: "List the program's accounts, teams and players",
        response: { 200: programOverviewSchema },
      },
    },
    (request) => readOverview(new Workspace(services.db, coachOf(request).programId)),
  );

  app.put(
    '/api/admin/teams/:id',
    {
      config,
      schema: {
        summary: 'Create a team, or set its name and coaches',
        params,
        body: teamDetailsSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) =>
        saveTeam(tx, { ...request.body, ...request.params }),
      ).then(nothing),
  );

  app.post(
    '/api/admin/players/move',
    {
      config,
      schema: { summary: 'Move players to another team', body: moveSchema, response: done },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) => movePlayers(tx, request.body)).then(nothing),
  );
};
