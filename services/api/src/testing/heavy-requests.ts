import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { chunks } from '@gainline/shared/collections/chunks';
import type { SignedIn } from '@gainline/shared/people/account';
import { syncLimits } from '@gainline/shared/protocol/limits';
import { syncReplySchema, type Entry, type SyncReply } from '@gainline/shared/protocol/sync';
import { newPlayerEntry, syncRequest } from './api-client';

type Admin = SignedIn & { teamId: string };

/** Wraps each request that a case is about, so that its cost can be measured. */
type Meter = <Result>(request: () => Promise<Result>) => Promise<Result>;

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

function entry(table: Entry['table'], op: Entry['op'], payload: object, more = {}): Entry {
  return { id: randomUUID(), table, op, stamp: 1, payload: payload as Entry['payload'], ...more };
}

function fullPlan(id: string): object {
  const drill = {
    id,
    name: 'R'.repeat(80),
    minutes: 5,
    points: 'p'.repeat(1000),
    equipment: 'e'.repeat(200),
  };
  const blocks = times(12, () => ({ id, name: 'Contact', drills: times(12, () => drill) }));
  return { id, eventId: id, title: 'Plan', blocks };
}

/** The heaviest requests that the limits allow, against a running server. */
export class HeavyRequests {
  constructor(
    private readonly url: string,
    private readonly admin: Admin,
    private readonly meter: Meter = (request) => request(),
  ) {}

  /** Gives the status. */
  async scoreSheetWith(keys: number): Promise<number> {
    const pillars = Object.fromEntries(times(keys, (n) => [n.toString(36), 0]));
    const sheet = { pillars, subAttributes: {}, pillarComments: {}, comment: '' };
    const payload = { id: randomUUID(), windowId: randomUUID(), sheet, submitted: false };
    return (await this.post({ groups: [[entry('staffScores', 'insert', payload)]] })).status;
  }

  /** Plans whose lists are full of wrong items. Gives the verdicts' statuses. */
  faultyLists(plans: number, items: number): Promise<string[]> {
    const payload = { ...fullPlan(randomUUID()), blocks: times(items, () => ({})) };
    return this.pushAll(times(plans, () => entry('sessions', 'insert', payload)));
  }

  async newPlayers(count: number): Promise<string[]> {
    return this.pushAll(times(count, (n) => newPlayerEntry(this.admin.teamId, `Kit ${n}`)));
  }

  /** Hands back every player, as after a restore. */
  async handBackPlayers(): Promise<string[]> {
    const players = (await this.pullAll()).flatMap(({ rows }) => rows.players ?? []);
    return this.pushAll(players.map((row) => entry('players', 'restore', row)));
  }

  async longSeenLists(count: number): Promise<string[]> {
    const player = newPlayerEntry(this.admin.teamId, 'Kit');
    const ids = times(8, (n) => `edit-${n}`);
    const seen = times(syncLimits.partsInEntry, () => ({ part: 'name', ids }));
    const rename = (n: number): Entry =>
      entry('players', 'update', { id: player.payload.id, name: `Kit ${n}` }, { seen });
    return this.pushAll([player, ...times(count, rename)]);
  }

  /** Each edit is made without sight of the one before. */
  async conflictingEdits(count: number): Promise<string[]> {
    const player = newPlayerEntry(this.admin.teamId, 'Kit');
    const seen = [{ part: 'name', ids: [] }];
    const rename = (n: number): Entry =>
      entry('players', 'update', { id: player.payload.id, name: `Kit ${n}` }, { seen, stamp: n });
    return this.pushAll([player, ...times(count, rename)]);
  }

  /** Gives the ids of the sessions. */
  async fullPlans(count: number): Promise<string[]> {
    const ids = times(count, () => randomUUID());
    const slot = {
      teamId: this.admin.teamId,
      type: 'training',
      title: 'Training',
      location: null,
      cancelled: false,
    };
    await this.pushAll(
      ids.map((id) => entry('events', 'insert', { ...slot, id, start: 1, end: 2 })),
    );
    for (const some of chunks(ids, 75)) {
      await this.pushAll(some.map((id) => entry('sessions', 'insert', fullPlan(id))));
    }
    return ids;
  }

  /** Small entries, each of which makes the server read a large row. */
  emptyPlans(ids: string[]): Promise<string[]> {
    const empty = (id: string): object => ({ id, eventId: id, title: 'Empty', blocks: [] });
    return this.pushAll(ids.map((id) => entry('sessions', 'insert', empty(id), { stamp: 2 })));
  }

  /** A first sync. Gives its pages, without the plans' contents. */
  async pullAll(): Promise<SyncReply[]> {
    const pages: SyncReply[] = [];
    while (pages.at(-1)?.remaining !== 0) {
      const page = await this.sync({ cursor: pages.at(-1)?.cursor ?? null });
      for (const session of page.rows.sessions ?? []) session.blocks = [];
      pages.push(page);
    }
    return pages;
  }

  /** Sends again what the server defers, as a phone does. */
  private async pushAll(entries: Entry[]): Promise<string[]> {
    const statuses: string[] = [];
    for (let left = entries; left.length > 0;) {
      const batch = left.slice(0, syncLimits.entries);
      const { verdicts } = await this.sync({ groups: batch.map((each) => [each]) });
      const judged = verdicts.filter(({ status }) => status !== 'later');
      if (judged.length === 0) throw new Error('The server took nothing.');
      statuses.push(...judged.map(({ status }) => status));
      left = left.slice(judged.length);
    }
    return statuses;
  }

  private async sync(fields: object): Promise<SyncReply> {
    const { status, text } = await this.post(fields);
    if (status !== 200) throw new Error(text);
    return syncReplySchema.parse(JSON.parse(text)) as SyncReply;
  }

  private post(fields: object): Promise<{ status: number; text: string }> {
    const body = gzipSync(JSON.stringify({ ...syncRequest(this.admin.userId), ...fields }), {
      level: 1,
    });
    const headers = {
      authorization: `Bearer ${this.admin.token}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    };
    return this.meter(async () => {
      const reply = await fetch(`${this.url}/api/sync`, { method: 'POST', headers, body });
      return { status: reply.status, text: await reply.text() };
    });
  }
}
