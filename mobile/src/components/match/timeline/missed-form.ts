import { canNamePlayer } from '@gainline/shared/match/action';
import type { Incident } from '@gainline/shared/match/live-commands';
import { cardTypes, isCard, sides } from '@gainline/shared/match/scoring';
import type { MatchTime } from '@gainline/shared/match/clock-commands';
import { subReasons } from '@gainline/shared/match/substitution';
import { z } from 'zod';
import { secondsTyped, typedTimeSchema } from '../clock-time-fields';

/** A conversion is added on its own try's line instead. */
export const missedTypes = [
  'try',
  'penalty',
  'dropGoal',
  'penaltyTry',
  'sub',
  ...cardTypes,
] as const;

const fieldsSchema = typedTimeSchema.extend({
  type: z.enum(missedTypes),
  side: z.enum(sides),
  period: z.int(),
  /** Who scored, was carded or came off. Like the two below, it may be left empty. */
  playerId: z.string(),
  playerOnId: z.string(),
  reason: z.enum(['', ...subReasons]),
});
export type MissedFields = z.infer<typeof fieldsSchema>;

function incidentOf(fields: MissedFields): Incident {
  const { type, side, reason } = fields;
  const [first, playerOnId] = [fields.playerId || undefined, fields.playerOnId || undefined];
  if (type === 'sub') {
    return {
      type,
      side: 'us',
      playerOffId: first,
      playerOnId,
      reason: (first && reason) || undefined,
    };
  }
  const playerId = canNamePlayer({ type, side }) ? first : undefined;
  return isCard(type) ? { type, side, playerOffId: playerId } : { type, side, playerId };
}

export const missedSchema = fieldsSchema
  .refine((fields) => fields.type !== 'sub' || fields.playerId || fields.playerOnId, {
    path: ['playerId'],
    message: 'Choose who came off, who came on, or both.',
  })
  .transform((fields): { incident: Incident; time: MatchTime } => ({
    incident: incidentOf(fields),
    time: { period: fields.period, atSec: secondsTyped(fields) },
  }));
