import { id } from '@gainline/shared/protocol/fields';
import { syncLimits } from '@gainline/shared/protocol/limits';
import { idsIn, linksFrom } from '@gainline/shared/protocol/references';
import type { Entry } from '@gainline/shared/protocol/sync';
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

  /** The rows that notes are named after, and those that refused work names. */
  ids(): string[] {
    const work = this.notices.list.flatMap(({ entries, others }) => [entries, ...others].flat());
    const text = JSON.stringify([this.notes.names(), work.map(({ payload }) => payload)]);
    const ids = [...new Set(text.match(UUID))].filter((found) => z.validate(id, found));
    return ids.slice(0, syncLimits.mentionedIds);
  }

  async forget(erasedIds: string[]): Promise<void> {
    if (erasedIds.length === 0) return;
    const namesOne = (text: string): boolean => erasedIds.some((erased) => text.includes(erased));
    for (const name of this.notes.names().filter(namesOne)) await this.notes.set(name, undefined);
    // A team sheet or a sub that merely names them is about others too, and stays.
    const goesWithOne = ({ table, payload }: Entry): boolean => {
      const cascades = linksFrom(table).filter(({ onErase }) => onErase === 'cascade');
      return [payload.id, ...cascades.flatMap((link) => idsIn(payload, link))].some(namesOne);
    };
    await this.notices.dropWork((entries) => entries.some(goesWithOne));
  }
}
