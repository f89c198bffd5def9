import {
  alsoPlaysForSchema,
  moveSchema,
  programOverviewSchema,
  teamChangeSchema,
} from '@gainline/shared/admin/program-overview';
import { coachOf } from '../accounts/guards';
import type { Routes } from '../http/routes';
import { Workspace } from '../ledger/workspace';
import { rosterRoutes } from '../roster/routes';
import { staffRoutes } from './account-routes';
import { config, done, nothing, params, writeAsAdmin } from './admin-write';
import { correctionRoutes } from './correction-routes';
import { dataRoutes } from './data-routes';
import { readOverview } from './overview';
import { seasonRoutes } from './seasons';
import { standardRoutes } from './standard-routes';
import { movePlayers, saveTeam, setAlsoPlaysFor } from './teams';

export const adminRoutes: Routes = async (app, services, io) => {
  for (const addRoutes of [
    staffRoutes,
    seasonRoutes,
    correctionRoutes,
    dataRoutes,
    rosterRoutes,
    standardRoutes,
  ]) {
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

  app.patch(
    '/api/admin/teams/:id',
    {
      config,
      schema: {
        summary: 'Create a team, or change its name and staff',
        params,
        body: teamChangeSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) => saveTeam(tx, request.params.id, request.body)).then(
        nothing,
      ),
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

  app.post(
    '/api/admin/players/also-plays-for',
    {
      config,
      schema: {
        summary: 'Start or end playing for a second team',
        body: alsoPlaysForSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) => setAlsoPlaysFor(tx, request.body)).then(nothing),
  );
};
