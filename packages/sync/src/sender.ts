import { withheldLanes } from '@gainline/shared/protocol/lane';
import { problemSchema } from '@gainline/shared/protocol/problem';
import {
  PROTOCOL_VERSION,
  syncReplySchema,
  type SyncReply,
  type SyncRequest,
  type Verdict,
} from '@gainline/shared/protocol/sync';
import { Batcher } from './batch';
import type { Group } from './outbox';
import type { Clock, Transport } from './ports';
import type { Replica } from './replica';
import type { Traces } from './traces';

const DEADLINE_MS = 30_000;

export type Connection =
  | { state: 'unknown' | 'online' | 'signedOut' }
  /** No reply came. `cause` is what the transport said, which is not fit to show. */
  | { state: 'offline'; cause?: string }
  /** The server answered with a fault, or the device could not store its answer. */
  | { state: 'failing'; message?: string }
  /** The app and the server speak different versions. */
  | { state: 'outdated'; message: string };

type Answer = Awaited<ReturnType<Transport>> | 'timeout' | { cause: string };

/** Talks to the server until there is nothing more to say, or something goes wrong. */
export class Sender {
  /** Rows received and still to come, while a long pull is under way. */
  progress: { received: number; remaining: number } | null = null;
  private readonly batcher = new Batcher();
  private giveUp: (() => void) | undefined;
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly traces: Traces,
    private readonly options: { userId: string; transport: Transport; clock: Clock },
  ) {}

  async round(): Promise<Connection> {
    const deferred = new Set<Group>();
    let batch = this.nextBatch(deferred);
    for (;;) {
      const request = this.requestFor(batch);
      const sentAt = this.options.clock.now();
      const answer = await this.ask(request);
      if (this.stopped) return { state: 'offline' };
      if (answer !== 'timeout' && 'cause' in answer) return { state: 'offline', ...answer };
      if (answer === 'timeout' || answer.status === 413) {
        const smaller = this.batcher.shrink(batch);
        if (answer === 'timeout' || !smaller)
          return { state: answer === 'timeout' ? 'offline' : 'failing' };
        batch = this.nextBatch(deferred);
        continue;
      }

      const reply =
        answer.status === 200 &&
        (syncReplySchema.safeParse(answer.body).data as SyncReply | undefined);
      if (!reply) return connectionAfter(answer);
      this.batcher.grow();
      this.replica.stamps.hear(reply, sentAt);

      if (reply.rolledBack) {
        await this.replica.recover(reply.epoch);
      } else {
        // What was deferred may have been waiting for something that has now arrived.
        const unjudged = this.judge(batch, reply);
        if (unjudged.length < batch.length) deferred.clear();
        else for (const group of unjudged) deferred.add(group);
        // First, since the server does not say it again once the cursor has moved on.
        await this.traces.forgetErased(reply.erased ?? []);
        await this.absorbWithProgress(reply);
      }
      batch = this.nextBatch(deferred);
      if (this.stopped) return { state: 'online' };
      if (batch.length === 0 && reply.remaining === 0) {
        await this.traces.dropOrphanedNotes(this.replica.view.rows);
        return { state: 'online' };
      }
    }
  }

  stop(): void {
    this.stopped = true;
    this.giveUp?.();
  }

  private unsent(): Group[] {
    return this.replica.outbox.groups.filter((group) => !this.replica.judged.has(group));
  }

  private nextBatch(deferred: ReadonlySet<Group>): Group[] {
    return this.batcher.take(this.unsent(), deferred);
  }

  private requestFor(batch: Group[]): SyncRequest {
    const carried = new Set(batch);
    const left = this.unsent().filter((group) => !carried.has(group));
    return {
      protocol: PROTOCOL_VERSION,
      userId: this.options.userId,
      ...this.replica.stamps.report(),
      epoch: this.replica.epoch,
      head: this.replica.head,
      // A cursor means nothing apart from its epoch.
      cursor: this.replica.epoch === null ? null : this.replica.cache.cursor,
      pageSize: this.batcher.pageSize,
      unsent: withheldLanes(left.flatMap(({ entries }) => entries)),
      mentioned: this.traces.ids(),
      groups: batch.map(({ entries }) => entries),
    };
  }

  /** Settles by the deadline even if the transport never does. */
  private ask(request: SyncRequest): Promise<Answer> {
    const { transport, clock } = this.options;
    const aborter = new AbortController();
    return new Promise<Answer>((resolve) => {
      const finish = (answer: Answer): void => {
        cancelDeadline();
        resolve(answer);
      };
      this.giveUp = () => {
        finish('timeout');
        aborter.abort();
      };
      const cancelDeadline = clock.after(DEADLINE_MS, this.giveUp);
      transport(request, aborter.signal).then(finish, (error) => finish({ cause: String(error) }));
    });
  }

  /** Records the groups whose every entry has a final verdict, and returns the others. */
  private judge(batch: Group[], reply: SyncReply): Group[] {
    const final = new Map<string, Verdict>();
    for (const verdict of reply.verdicts) {
      if (verdict.status !== 'later') final.set(verdict.id, verdict);
    }
    return batch.filter((group) => {
      const verdict = group.entries.every(({ id }) => final.has(id)) && final.get(group.id);
      if (verdict) this.replica.judged.set(group, verdict);
      return !verdict;
    });
  }

  /** A long pull is under way until its last page is stored, since a restart would repeat it. */
  private async absorbWithProgress(reply: SyncReply): Promise<void> {
    const { rows, fresh, remaining } = reply;
    const earlier = fresh ? 0 : (this.progress?.received ?? 0);
    const received = Object.values(rows).reduce((sum, list) => sum + list.length, earlier);
    if (remaining > 0 || this.progress) this.progress = { received, remaining };
    try {
      await this.replica.absorb(reply);
    } finally {
      if (remaining === 0) this.progress = null;
    }
  }
}

/** Only our own server's words count, so a captive portal cannot sign anybody out. */
function connectionAfter({ status, body }: { status: number; body: unknown }): Connection {
  const problem = problemSchema.safeParse(body).data;
  if (problem && status === 401) return { state: 'signedOut' };
  if (problem && status === 426) return { state: 'outdated', message: problem.message };
  return { state: 'failing', message: problem?.message };
}
