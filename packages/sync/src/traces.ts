import { id } from '@gainline/shared/protocol/fields';
import { syncLimits } from '@gainline/shared/protocol/limits';
import { idsIn, linksFrom } from '@gainline/shared/protocol/references';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Entry } from '@gainline/shared/protocol/sync';
import { tableNames } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import type { Notes } from './notes';
import type { Notices } from './notices';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** What a device keeps about rows outside its cache, which a pull alone would not take away. */
export class Traces {
  constructor(
    private readonly notes: Notes,
    private readonly notices: Notices,
  ) {}

  /** The rows that refused work names. */
  ids(): string[] {
    const work = this.notices.list.flatMap(({ entries, others }) => [entries, ...others].flat());
    const text = JSON.stringify(work.map(({ payload }) => payload));
    const ids = [...new Set(text.match(UUID))].filter((found) => z.validate(id, found));
    return ids.slice(0, syncLimits.mentionedIds);
  }

  async forgetErased(erasedIds: string[]): Promise<void> {
    if (erasedIds.length === 0) return;
    const namesOne = (text: string): boolean => erasedIds.some((erased) => text.includes(erased));
    // A team sheet or a sub that merely names them is about others too, and stays.
    const goesWithOne = ({ table, payload }: Entry): boolean => {
      const cascades = linksFrom(table).filter(({ onErase }) => onErase === 'cascade');
      return [payload.id, ...cascades.flatMap((link) => idsIn(payload, link))].some(namesOne);
    };
    await this.notices.dropWork((entries) => entries.some(goesWithOne));
  }

  /** A note that is named after a row goes with it. `rows` must be all that the device holds. */
  async dropOrphanedNotes(rows: RowReader): Promise<void> {
    const isGone = (rowId: string): boolean => !tableNames.some((table) => rows.get(table, rowId));
    for (const name of this.notes.names()) {
      if (name.match(UUID)?.some(isGone)) await this.notes.set(name, undefined);
    }
  }
}
