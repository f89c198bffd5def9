import { coachName } from '@gainline/shared/evaluation/staff-names';
import { joinedResultsOf } from '@gainline/shared/fitness/test-series';
import {
  pathwaySchema,
  type Pathway,
  type PathwayEvaluation,
} from '@gainline/shared/pathway/pathway';
import { repliesTo } from '@gainline/shared/pathway/take-reply';
import { programDay } from '@gainline/shared/people/player';
import { programOf } from '@gainline/shared/people/program';
import { teamIdsOf } from '@gainline/shared/people/squad';
import { goalsOf } from '@gainline/shared/progress/goals';
import { sealsOf } from '@gainline/shared/progress/record';
import type { Row, RowReader } from '@gainline/shared/protocol/rows';
import { answerOf } from '@gainline/shared/register/attendance';
import { eventsOf } from '@gainline/shared/schedule/team-events';
import { standardOf } from '@gainline/shared/standard/standard';
import { earliestDates } from '@gainline/shared/welfare/stand-down';
import { recordsInForce } from '@gainline/shared/welfare/status';
import type { SignIn } from '../accounts/sign-ins';
import { decodeRows } from '../db/row-codec';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import { appearanceIn, matchesNaming } from './appearances';
import { requireShared } from './sharing';

/** Of events to come, of matches and of notifications. */
export const LIST_LIMIT = 100;

function newestFirst<Item>(items: readonly Item[], timeOf: (item: Item) => number): Item[] {
  return [...items].sort((a, b) => timeOf(b) - timeOf(a));
}

const createdAt = (row: { createdAt: number }): number => row.createdAt;

function publishedEvaluations(rows: RowReader, playerId: string): PathwayEvaluation[] {
  const takes = newestFirst(rows.where('takes', 'playerId', playerId), createdAt).reverse();
  const published = sealsOf(rows, playerId).filter((seal) => seal.publishedAt !== null);
  return published.map((seal) => ({
    id: seal.id,
    standardVersion: seal.standardVersion,
    closedAt: seal.closedAt,
    sealedAt: seal.sealedAt,
    finalBands: seal.finalBands,
    subAttributeBands: Object.fromEntries(
      Object.entries(seal.subAttributeMeans).map(([key, mean]) => [key, Math.round(mean)]),
    ),
    summary: seal.summary,
    takes: takes
      .filter((take) => take.evaluationId === seal.id)
      .map((take) => ({
        ...take,
        replies: repliesTo(rows, take.id).map((it) => ({
          ...it,
          coachName: coachName(rows, it.coachId),
        })),
      })),
  }));
}

async function notificationsOf(
  { db, programId }: Workspace,
  playerId: string,
): Promise<Row<'notifications'>[]> {
  const records = await db
    .selectFrom('notifications')
    .selectAll()
    .where('programId', '=', programId)
    .where('recipientId', '=', playerId)
    .orderBy('createdAt', 'desc')
    .limit(LIST_LIMIT)
    .execute();
  return decodeRows('notifications', records);
}

export async function readPathway(services: Services, signIn: SignIn): Promise<Pathway> {
  const now = services.now();
  const workspace = new Workspace(services.db, signIn.programId);
  const player = await workspace.read((rows) => requireShared(rows, signIn.subjectId, now));
  const ownMatchIds = await matchesNaming(workspace, player.id);
  const notifications = await notificationsOf(workspace, player.id);

  const pathway = await workspace.read((rows): Pathway => {
    const evaluations = publishedEvaluations(rows, player.id);
    const versions = new Set(evaluations.map(({ standardVersion }) => standardVersion));
    const events = teamIdsOf(player).flatMap((id) => eventsOf(rows, id));
    const fixtures = new Set([
      ...events.filter(({ type }) => type === 'match'),
      ...ownMatchIds.flatMap((id) => rows.get('events', id) ?? []),
    ]);
    return {
      player: {
        name: player.name,
        position: player.position,
        teamName: rows.get('teams', player.teamId)?.name ?? '',
        programName: programOf(rows)?.name ?? '',
      },
      standards: [...versions].flatMap((version) => standardOf(rows, version) ?? []),
      evaluations,
      schedule: events
        .filter(({ end }) => end > now)
        .sort((a, b) => a.start - b.start)
        .slice(0, LIST_LIMIT)
        .map((event) => ({
          ...event,
          available: answerOf(rows.get('registers', event.id), player.id) ?? null,
        })),
      welfare: recordsInForce(rows, player.id, programDay(rows, now)).map((record) => ({
        ...record,
        earliest: earliestDates(rows, record.startedOn),
      })),
      matches: newestFirst([...fixtures], ({ start }) => start)
        .flatMap(({ id }) => appearanceIn(rows, id, player.id) ?? [])
        .slice(0, LIST_LIMIT),
      goals: goalsOf(rows, player.id),
      requests: newestFirst(rows.where('requests', 'playerId', player.id), createdAt),
      tests: joinedResultsOf(rows, player.id),
      notifications,
    };
  });
  // Parsing drops every field that the schema does not name.
  return pathwaySchema.parse(pathway);
}
