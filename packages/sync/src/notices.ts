import { entrySchema, type Entry, type Verdict } from '@gainline/shared/protocol/sync';
import { z } from 'zod';
import type { Folder } from './folder';
import type { Group } from './outbox';

/** Work that the server did not take, with what the coach entered. Shown until dismissed. */
const noticeSchema = z.object({
  id: z.string(),
  status: z.enum(['refused', 'superseded']),
  code: z.string().optional(),
  message: z.string(),
  at: z.number(),
  /** Empty where the work was about a player who has been erased. */
  entries: z.array(entrySchema),
});
export type Notice = z.infer<typeof noticeSchema>;

/** Equal for edits that replace each other: a draft and a submission do not. */
function likenessOf({ table, payload }: Entry): string {
  const part = payload.submitted ? 'submission' : Object.keys(payload).sort().join('.');
  return `${table}-${payload.id}-${part}`;
}

function noticesFor(judged: ReadonlyMap<Group, Verdict>, at: number): Notice[] {
  const notices = new Map<string, Notice>();
  for (const [{ id: groupId, entries }, { status, code, message = '' }] of judged) {
    const wasTaken = status !== 'refused' && status !== 'superseded';
    if (wasTaken && notices.size === 0) continue;
    const [{ op }] = entries;
    // Of several like edits that lost, only the last matters, and none if a later one won.
    const id = status === 'refused' ? groupId : likenessOf(entries[0]);
    if (wasTaken) notices.delete(id);
    else if (code !== 'erased') notices.set(id, { id, status, code, message, at, entries });
    else if (op !== 'restore')
      notices.set(code, { id: code, status, code, message, at, entries: [] });
  }
  return [...notices.values()];
}

export class Notices {
  /** Oldest first. */
  list: readonly Notice[] = [];

  constructor(private readonly folder: Folder) {}

  async load(): Promise<void> {
    const values = await this.folder.readMany(await this.folder.names());
    const notices = values.flatMap((value) => noticeSchema.safeParse(value).data ?? []);
    this.list = notices.sort((a, b) => a.at - b.at);
  }

  /** Stores a notice for whatever the server did not take. */
  async keep(judged: ReadonlyMap<Group, Verdict>, at: number): Promise<void> {
    for (const notice of noticesFor(judged, at)) {
      await this.folder.write(notice.id, notice);
      this.list = [...this.list.filter(({ id }) => id !== notice.id), notice];
    }
  }

  async dismiss(id: string): Promise<void> {
    await this.folder.remove([id]);
    this.list = this.list.filter((notice) => notice.id !== id);
  }
}
