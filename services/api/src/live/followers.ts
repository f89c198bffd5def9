import type { Namespace, Server, Socket } from 'socket.io';
import type { Commit } from '../ledger/ledger';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import { findLink, type LiveLink } from './live-links';
import type { Reports } from './reports';

const matchRoom = (programId: string, matchId: string): string => `${programId}/${matchId}`;

const roomOf = ({ programId, matchId, slug }: LiveLink): string =>
  `${matchRoom(programId, matchId)}/${slug}`;

/** The sockets of public pages. They only listen: nothing that they send is handled. */
export class Followers {
  private readonly sockets: Namespace;
  /** The matches being broadcast now, and whether each has changed again meanwhile. */
  private readonly inHand = new Map<string, { again: boolean }>();

  constructor(
    private readonly services: Services,
    private readonly reports: Reports,
    io: Server,
  ) {
    this.sockets = io.of('/live');
    this.sockets.on('changed', (programId, matchIds) => this.publishHere(programId, matchIds));
    this.sockets.on('connection', (socket) => {
      this.welcome(socket).catch((error) => {
        services.reportFault(error);
        // Unlike a dismissal, a dropped connection makes the page try again.
        socket.conn.close();
      });
    });
  }

  hear({ programId, changes }: Commit): void {
    const matchIds = new Set<string>();
    for (const change of changes) {
      if (change.table === 'matchActions') matchIds.add(change.after.matchId);
      // A new event or match has no followers yet.
      if (change.table === 'events' && change.before?.type === 'match')
        matchIds.add(change.after.id);
      if (change.table === 'matches' && change.before) {
        const { id: matchId, liveSlug: slug } = change.before;
        if (slug !== change.after.liveSlug) this.dismiss({ programId, matchId, slug });
        matchIds.add(matchId);
      }
    }
    if (matchIds.size > 0) this.publish(programId, [...matchIds]);
  }

  /** Has each server show these matches to its own followers, as the database holds them. */
  publish(programId: string, matchIds: string[]): void {
    if (this.services.pool) this.sockets.serverSideEmit('changed', programId, matchIds);
    this.publishHere(programId, matchIds);
  }

  private publishHere(programId: string, matchIds: string[]): void {
    for (const matchId of matchIds) {
      const isFollowed = this.sockets.adapter.rooms.has(matchRoom(programId, matchId));
      if (isFollowed) void this.broadcastInTurn(programId, matchId);
    }
  }

  /** A burst of calls makes two broadcasts. */
  private async broadcastInTurn(programId: string, matchId: string): Promise<void> {
    const key = matchRoom(programId, matchId);
    const running = this.inHand.get(key);
    if (running) return void (running.again = true);

    const work = { again: true };
    this.inHand.set(key, work);
    while (work.again) {
      work.again = false;
      await this.broadcast(programId, matchId).catch(this.services.reportFault);
    }
    this.inHand.delete(key);
  }

  private async broadcast(programId: string, matchId: string): Promise<void> {
    const workspace = new Workspace(this.services.db, programId);
    const slug = await workspace.read((rows) => rows.get('matches', matchId)?.liveSlug);
    if (!slug) return;
    const link = { programId, matchId, slug };
    const report = await this.reports.read(link);
    if (typeof report === 'object') this.sockets.local.to(roomOf(link)).emit('report', report);
    else this.dismiss(link);
  }

  private async welcome(socket: Socket): Promise<void> {
    const link = await findLink(this.services, socket.handshake.auth.slug);
    // Joined before reading, so that no commit falls between the two.
    if (link && socket.connected)
      await socket.join([roomOf(link), matchRoom(link.programId, link.matchId)]);
    const report = link && (await this.reports.read(link));
    if (typeof report === 'object') socket.emit('report', report);
    else socket.disconnect();
  }

  private dismiss(link: LiveLink): void {
    this.sockets.in(roomOf(link)).disconnectSockets();
  }
}
