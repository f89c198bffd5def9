import { carryOver, draftSchema, isSame, type Edit } from '@gainline/shared/standard/draft';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { publishedSchema } from '@gainline/shared/standard/publication';
import { standardId, type Standard } from '@gainline/shared/standard/standard';
import { callApi } from '@/api/client';
import { useEngine } from '../store/use-engine';
import { useNote } from '../store/use-note';
import { useRow } from '../store/use-rows';

interface StandardDraft {
  pillars: Pillar[];
  edited: boolean;
  /** Another version has been published since the editing began. */
  overtaken: boolean;
  edit(change: Edit): void;
  catchUp(): void;
  discard(): void;
  /** Resolves to the new version's number. The edits are kept if it rejects. */
  publish(): Promise<number>;
}

/** An admin's edits to the Standard, kept on this device until they are published. */
export function useStandardDraft(current: Standard): StandardDraft {
  const engine = useEngine();
  const [note, setNote] = useNote('standard-draft', draftSchema);
  const { basedOn, pillars } = note ?? { basedOn: current.version, pillars: current.pillars };
  const base = useRow('standards', standardId(basedOn)) ?? current;
  const edited = !isSame(pillars, current.pillars);

  const keep = (next: Pillar[], version: number): void => {
    const unchanged = isSame(next, current.pillars);
    void setNote(unchanged ? undefined : { basedOn: version, pillars: next });
  };

  return {
    pillars,
    edited,
    overtaken: edited && basedOn !== current.version,
    edit: (change) => keep(change(pillars), edited ? basedOn : current.version),
    catchUp: () => keep(carryOver(pillars, base.pillars, current.pillars), current.version),
    discard: () => void setNote(undefined),
    async publish() {
      const { version } = await callApi('/api/admin/standard', publishedSchema, {
        body: { basedOn, pillars },
      }).finally(() => engine.sync());
      await setNote(undefined);
      return version;
    },
  };
}
