import { z } from 'zod';
import { evaluationRequestSchema } from './evaluation-request';
import { goalDetailsSchema } from './goal';
import { playerTakeSchema } from './player-take';

/** These keep one player from flooding their coach's Home. */
export const playerLimits = { takesOnEvaluation: 10, proposedGoals: 5, pendingRequests: 1 };

export const newTakeSchema = playerTakeSchema.pick({ id: true, evaluationId: true, text: true });
export type NewTake = z.infer<typeof newTakeSchema>;

export const goalProposalSchema = goalDetailsSchema.extend({ id: z.uuid() });
export type GoalProposal = z.infer<typeof goalProposalSchema>;

export const newRequestSchema = evaluationRequestSchema.pick({ id: true, note: true });
export type NewRequest = z.infer<typeof newRequestSchema>;

/** Null takes an answer back. */
export const answerSchema = z.object({ eventId: z.uuid(), available: z.boolean().nullable() });
export type Answer = z.infer<typeof answerSchema>;
