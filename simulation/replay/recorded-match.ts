import { isKickAfterTry } from '@gainline/shared/match/action';
import { cardTypes, kickTypes, scoreTypes, sides } from '@gainline/shared/match/scoring';
import { shirtSchema } from '@gainline/shared/match/team-sheet';
import { z } from 'zod';

const when = { minute: z.number().min(0).max(900), side: z.enum(sides) };
const shirt = shirtSchema.nullish();

const eventSchema = z.discriminatedUnion('type', [
  z.object({ ...when, type: z.enum([...scoreTypes, ...cardTypes]), shirt }),
  z.object({ ...when, type: z.literal('missedKick'), kick: z.enum(kickTypes), shirt }),
  z.object({ ...when, type: z.literal('sub'), off: shirtSchema, on: shirtSchema }),
]);
export type RecordedEvent = z.infer<typeof eventSchema>;

const resultSchema = z.object({
  us: z.int(),
  them: z.int(),
  lineup: z.array(z.int()),
  players: z.record(z.string(), z.object({ minutes: z.number(), points: z.int() })),
});
export type Result = z.infer<typeof resultSchema>;

const matchSchema = z.object({
  id: z.union([z.string(), z.number()]),
  starters: z.array(shirtSchema),
  /** The minute at which the match ends. */
  length: when.minute.nullish(),
  events: z.array(eventSchema),
  expected: resultSchema.partial().nullish(),
});
export type RecordedMatch = z.infer<typeof matchSchema>;

/** Throws an error that says what is wrong with the line. */
export function parseMatch(line: string): RecordedMatch {
  const { data, error } = matchSchema.safeParse(JSON.parse(line));
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

/** Every shirt of ours that the match names, starters first. */
export function shirtsIn({ starters, events }: RecordedMatch): number[] {
  const named = events.flatMap((event) => {
    if (event.side !== 'us') return [];
    return event.type === 'sub' ? [event.off, event.on] : ('shirt' in event && event.shirt) || [];
  });
  return [...new Set([...starters, ...named])];
}

/**
 * The events in the order of play, and the try that each conversion, made or missed, belongs to. Sources keep no
 * order within a minute, so a conversion can be listed just before its try.
 */
export function inOrderOfPlay(recorded: readonly RecordedEvent[]): {
  events: RecordedEvent[];
  tryOf: Map<RecordedEvent, RecordedEvent>;
} {
  const events = recorded.toSorted((a, b) => a.minute - b.minute);
  const tryOf = new Map<RecordedEvent, RecordedEvent>();
  for (const conversion of events.filter(isKickAfterTry)) {
    const index = events.indexOf(conversion);
    const taken = new Set(tryOf.values());
    const isFree = (event: RecordedEvent): boolean =>
      event.type === 'try' && event.side === conversion.side && !taken.has(event);
    const earlier = events.slice(0, index).findLast(isFree);
    const later = events.slice(index).find((e) => e.minute === conversion.minute && isFree(e));
    // An earlier try whose kick was never recorded is no match for one of this very minute.
    const itsTry = earlier && (!later || conversion.minute - earlier.minute <= 3) ? earlier : later;
    if (itsTry) tryOf.set(conversion, itsTry);
    if (later && itsTry === later)
      events.splice(events.indexOf(later), 0, ...events.splice(index, 1));
  }
  return { events, tryOf };
}
