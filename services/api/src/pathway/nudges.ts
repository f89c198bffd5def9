import { squadOf } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { answerOf } from '@gainline/shared/register/attendance';
import type { Server } from 'socket.io';
import { findSignIn } from '../accounts/sign-ins';
import { socketTokenOf } from '../accounts/token-carriers';
import { inBackground } from '../http/background';
import { signedOut } from '../http/problem';
import type { Routes } from '../http/routes';
import { Workspace, type Change } from '../ledger/workspace';

const NAMESPACE = '/pathway';

const roomOf = (programId: string, playerId: string): string => `${programId}/${playerId}`;

/** Tells the players' open apps to read the pathway again. The message itself says nothing. */
export function nudge(io: Server, programId: string, playerIds: string[]): void {
  const rooms = playerIds.map((playerId) => roomOf(programId, playerId));
  if (rooms.length > 0) io.of(NAMESPACE).to(rooms).emit('changed');
}

/** A player learns nothing of the coaches' own work, not even when it was touched. */
function playerToTell(change: Change): string[] {
  const { table, before, after } = change;
  if (table === 'players') return before ? [after.id] : [];
  if (table === 'registers') {
    return [...(before?.answers ?? []), ...after.answers]
      .map(({ playerId }) => playerId)
      .filter((playerId) => answerOf(before, playerId) !== answerOf(after, playerId));
  }
  if (table === 'notifications') {
    return after.recipientId === after.aboutPlayerId ? [after.recipientId] : [];
  }
  if (
    table === 'windows' ||
    table === 'conflicts' ||
    (table === 'seals' && after.publishedAt === null)
  )
    return [];
  return 'playerId' in after && after.playerId && !('matchId' in after) ? [after.playerId] : [];
}

function teamToTell(rows: RowReader, { table, after }: Change): string[] {
  if (table === 'teams') return [after.id];
  if (table === 'events') return [after.teamId];
  if (table !== 'matches' && table !== 'matchActions') return [];
  const event = rows.get('events', table === 'matches' ? after.id : after.matchId);
  return event ? [event.teamId] : [];
}

function sharedPlayersToTell(rows: RowReader, changes: readonly Change[]): string[] {
  const teamIds = new Set(changes.flatMap((change) => teamToTell(rows, change)));
  return [...teamIds]
    .flatMap((teamId) => squadOf(rows, teamId))
    .flatMap(({ id, pathwayShared }) => (pathwayShared ? id : []));
}

export const nudgePlayers: Routes = (app, services, io) => {
  const players = io.of(NAMESPACE);

  players.use((socket, next) => {
    findSignIn(services, socketTokenOf(app, socket)).then((signIn) => {
      if (signIn?.kind !== 'player') return next(signedOut());
      socket.data.room = roomOf(signIn.programId, signIn.subjectId);
      next();
    }, next);
  });
  players.on('connection', (socket) => void socket.join(socket.data.room));

  const defer = inBackground(app, services);
  services.commitListeners.add(({ programId, changes }) => {
    nudge(io, programId, changes.flatMap(playerToTell));
    const squads = new Workspace(services.db, programId).read((rows) =>
      sharedPlayersToTell(rows, changes),
    );
    defer(squads.then((playerIds) => nudge(io, programId, playerIds)));
  });
};
