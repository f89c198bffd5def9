import type { Server } from 'socket.io';
import { findSignIn } from '../accounts/sign-ins';
import { socketTokenOf } from '../accounts/token-carriers';
import { signedOut } from '../http/problem';
import type { Routes } from '../http/routes';
import type { Change } from '../ledger/workspace';

const NAMESPACE = '/pathway';

const roomOf = (programId: string, playerId: string): string => `${programId}/${playerId}`;

/** Tells the players' open apps to read the pathway again. The message itself says nothing. */
export function nudge(io: Server, programId: string, playerIds: string[]): void {
  const rooms = playerIds.map((playerId) => roomOf(programId, playerId));
  if (rooms.length > 0) io.of(NAMESPACE).to(rooms).emit('changed');
}

function playerToTell(change: Change): string[] {
  if (change.table === 'players') return change.before ? [change.after.id] : [];
  if (change.table !== 'notifications') return [];
  const { recipientId, aboutPlayerId } = change.after;
  return recipientId === aboutPlayerId ? [recipientId] : [];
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

  services.commitListeners.add(({ programId, changes }) =>
    nudge(io, programId, changes.flatMap(playerToTell)),
  );
};
