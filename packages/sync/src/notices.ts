import { entrySchema, type Verdict } from '@gainline/shared/protocol/sync';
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
  /** The same tap's further groups that met the same answer, as in a whole round. */
  others: z.array(z.array(entrySchema)).default([]),
});
export type Notice = z.infer<typeof noticeSchema>;

function noticesFor(judged: ReadonlyMap<Group, Verdict>, at: number): Notice[] {
  const notices = new Map<string, Notice>();
  for (const [{ id, entries, tapName }, { status, code, message = '' }] of judged) {
    if (status !== 'refused' && status !== 'superseded') continue;
    const notice = { status, code, message, at, others: [] };
    const sibling = notices.get(tapName + message);
    if (code === 'erased') {
      if (entries[0].op !== 'restore') notices.set(code, { ...notice, id: code, entries: [] });
    } else if (sibling) sibling.others.push(entries);
    else notices.set(tapName + message, { ...notice, id, entries });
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
      await this.store(notice);
    }
  }

  /** Takes the chosen groups out of every notice. One that is left with none goes. */
  async dropWork(isChosen: (entries: Notice['entries']) => boolean): Promise<void> {
    for (const notice of this.list) {
      const groups = [notice.entries, ...notice.others];
      if (!groups.some(isChosen)) continue;
      const [entries, ...others] = groups.filter((group) => !isChosen(group));
      await (entries ? this.store({ ...notice, entries, others }) : this.dismiss(notice.id));
    }
  }

  async dismiss(id: string): Promise<void> {
    await this.folder.remove([id]);
    this.list = this.list.filter((notice) => notice.id !== id);
  }

  private async store(notice: Notice): Promise<void> {
    await this.folder.write(notice.id, notice);
    this.list = [...this.list.filter(({ id }) => id !== notice.id), notice];
  }
}
