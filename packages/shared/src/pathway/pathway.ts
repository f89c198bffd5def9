import { z } from 'zod';
import { bandLevel, byKey } from '../evaluation/score-sheet';
import { directionSchema } from '../fitness/fitness-test';
import { testResultSchema } from '../fitness/test-result';
import { notificationSchema } from '../notifications/notification';
import { day, id, instant } from '../protocol/fields';
import { pillarSchema } from '../standard/pillar';
import { welfareDetailsSchema } from '../welfare/welfare-record';
import { evaluationRequestSchema } from './evaluation-request';
import { goalSchema } from './goal';
import { playerTakeSchema } from './player-take';
import { takeReplySchema } from './take-reply';

const remark = { id: true, text: true, createdAt: true } as const;

const takeSchema = playerTakeSchema.pick(remark).extend({
  replies: z.array(takeReplySchema.pick(remark).extend({ coachName: z.string() })),
});

const evaluationSchema = z.object({
  id,
  standardVersion: z.int(),
  closedAt: instant,
  sealedAt: instant,
  finalBands: byKey(bandLevel),
  /** Whole bands, since a mean would hint at what each coach gave. */
  subAttributeBands: byKey(bandLevel),
  summary: z.string(),
  takes: z.array(takeSchema),
});

const eventSchema = z.object({
  id,
  type: z.enum(['training', 'match', 'event']),
  title: z.string(),
  start: instant,
  end: instant,
  location: z.string().nullable(),
  venue: z.enum(['home', 'away']).nullable(),
  meetMinutes: z.int().nullable(),
  cancelled: z.boolean(),
  /** The player's own In or Out. */
  available: z.boolean().nullable(),
});

const statusSchema = welfareDetailsSchema.extend({
  earliest: z.object({ nonContact: day, contact: day, play: day }),
});

const matchSchema = z.object({
  id,
  opponent: z.string(),
  start: instant,
  finished: z.boolean(),
  score: z.object({ us: z.int(), them: z.int() }),
  /** Null where the player was not on the team sheet. */
  played: z.object({ shirt: z.int(), starts: z.boolean(), minutes: z.int() }).nullable(),
});

/** All that a player is ever sent. A field that is not named here does not leave the server. */
export const pathwaySchema = z.object({
  player: z.object({
    name: z.string(),
    position: z.string().nullable(),
    teamName: z.string(),
    programName: z.string(),
  }),
  standards: z.array(z.object({ version: z.int(), pillars: z.array(pillarSchema) })),
  evaluations: z.array(evaluationSchema),
  schedule: z.array(eventSchema),
  /** What keeps the player out today. */
  welfare: z.array(statusSchema).default([]),
  matches: z.array(matchSchema),
  goals: z.array(
    goalSchema.pick({ id: true, text: true, dueDate: true, status: true, proposedBy: true }),
  ),
  requests: z.array(
    evaluationRequestSchema.pick({ id: true, note: true, status: true, createdAt: true }),
  ),
  tests: z.array(
    testResultSchema
      .pick({ id: true, name: true, value: true, unit: true, date: true })
      .extend({ better: directionSchema }),
  ),
  notifications: z.array(
    notificationSchema.pick({
      id: true,
      kind: true,
      refId: true,
      title: true,
      read: true,
      createdAt: true,
    }),
  ),
});

export type Pathway = z.infer<typeof pathwaySchema>;
export type PathwayEvaluation = z.infer<typeof evaluationSchema>;
export type PathwayMatch = z.infer<typeof matchSchema>;

/** The code of the one reply that a player gets while their pathway is not shared. */
export const NOT_SHARED = 'notShared';
