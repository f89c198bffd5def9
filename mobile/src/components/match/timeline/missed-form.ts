import type { Incident } from '@gainline/shared/match/live-commands';
import { cardTypes, isCard, sides } from '@gainline/shared/match/scoring';
import type { MatchTime } from '@gainline/shared/match/timeline-commands';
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
  half: z.literal([1, 2]),
  playerOffId: z.string(),
  playerOnId: z.string(),
});
export type MissedFields = z.infer<typeof fieldsSchema>;

function incidentOf({ type, side, playerOffId, playerOnId }: MissedFields): Incident {
  if (type === 'sub') return { type, side: 'us', playerOffId, playerOnId };
  if (!isCard(type)) return { type, side };
  return side === 'us' && playerOffId ? { type, side, playerOffId } : { type, side };
}

export const missedSchema = fieldsSchema
  .refine((fields) => fields.type !== 'sub' || fields.playerOffId, {
    path: ['playerOffId'],
    message: 'Choose the player who came off.',
  })
  .refine((fields) => fields.type !== 'sub' || fields.playerOnId, {
    path: ['playerOnId'],
    message: 'Choose the player who came on.',
  })
  .transform((fields): { incident: Incident; time: MatchTime } => ({
    incident: incidentOf(fields),
    time: { half: fields.half, atSec: secondsTyped(fields) },
  }));
