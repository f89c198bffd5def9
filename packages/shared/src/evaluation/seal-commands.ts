import { z } from 'zod';
import { inOneTap, Refusal, type Command } from '../protocol/command';
import { standardOf } from '../standard/standard';
import { defaultBands } from './band-means';
import { bandLevel, byKey } from './score-sheet';

/** What the lead adds to the staff's scores. A pillar with no override takes its default. */
export const sealChoicesSchema = z.object({
  overrides: byKey(bandLevel),
  reasons: byKey(z.string()),
  summary: z.string(),
});
export type SealChoices = z.infer<typeof sealChoicesSchema>;

export const noChoices: SealChoices = { overrides: {}, reasons: {}, summary: '' };

export interface SealOrder {
  windowId: string;
  /** The ids of the submissions that the lead had on screen. */
  basedOn: string[];
  choices?: SealChoices;
}

export function sealEvaluation({ windowId, basedOn, choices = noChoices }: SealOrder): Command {
  return ({ rows }) => {
    const window = rows.get('windows', windowId);
    const standard = window && standardOf(rows, window.standardVersion);
    if (!window || !standard) throw new Refusal('This evaluation is not on this device.');

    const sheets = rows
      .where('staffScores', 'windowId', windowId)
      .flatMap(({ submission }) => submission?.sheet ?? []);
    const finals = Object.entries({
      ...defaultBands(sheets, standard.pillars),
      ...choices.overrides,
    }).flatMap(([key, band]) => (band === null ? [] : [[key, band] as const]));
    const reasons = Object.entries(choices.reasons).filter(([, reason]) => reason.trim());
    const payload = {
      id: windowId,
      playerId: window.playerId,
      basedOn,
      finalBands: Object.fromEntries(finals),
      overrideReasons: Object.fromEntries(reasons),
      summary: choices.summary.trim(),
    };
    return [[{ table: 'seals', op: 'insert', payload }]];
  };
}

export function sealEvaluations(orders: readonly SealOrder[]): Command {
  return inOneTap(orders.map(sealEvaluation));
}

export function publishEvaluations(ids: readonly string[]): Command {
  return ({ rows }) =>
    ids
      .filter((id) => !rows.get('seals', id)?.publishedAt)
      .map((id) => [{ table: 'seals', op: 'update', payload: { id, published: true } }]);
}
