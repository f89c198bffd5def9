import { coachOf } from '../accounts/guards';
import { emptyWriteAheadLog } from '../db/write-ahead-log';
import { notFound } from '../http/problem';
import type { Routes } from '../http/routes';
import { Workspace } from '../ledger/workspace';
import { nudge } from '../pathway/nudges';
import { config, done, params, writeAsAdmin } from './admin-write';
import { erasePlayer } from './erase-player';
import { evaluationsCsv } from './evaluations-csv';
import { playerRecord } from './player-record';

/** Times are for people to read here, not for a program. */
function withIsoTimes(key: string, value: unknown): unknown {
  const isTime = typeof value === 'number' && /^(at|start|\w+At)$/.test(key);
  // A sub-attribute may be called "Start", and its band is not a time.
  if (!isTime || (value >= 1 && value <= 5)) return value;
  return value === 0 ? null : new Date(value).toISOString();
}

export const dataRoutes: Routes = (app, services, io) => {
  app.get(
    '/api/admin/evaluations.csv',
    { config, schema: { summary: 'Download every sealed evaluation' } },
    async (request, reply) => {
      const csv = await new Workspace(services.db, coachOf(request).programId).read(evaluationsCsv);
      reply.header('content-disposition', 'attachment; filename="evaluations.csv"');
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  );

  app.get(
    '/api/admin/players/:id/record',
    { config, schema: { summary: 'Download everything held on one player', params } },
    async (request, reply) => {
      const workspace = new Workspace(services.db, coachOf(request).programId);
      const record = await playerRecord(workspace, request.params.id, services.now());
      reply.header('content-disposition', 'attachment; filename="player.json"');
      return reply.type('application/json').send(JSON.stringify(record, withIsoTimes, 2));
    },
  );

  app.delete(
    '/api/admin/players/:id',
    {
      config,
      schema: { summary: 'Erase a player and all their records for good', params, response: done },
    },
    async (request) => {
      const { id } = request.params;
      await writeAsAdmin(services, request, async (tx) => {
        if (!(await tx.read((rows) => rows.get('players', id)))) throw notFound('This player');
        await erasePlayer(tx, id);
      });
      await emptyWriteAheadLog(services);
      nudge(io, coachOf(request).programId, [id]);
      return {};
    },
  );
};
