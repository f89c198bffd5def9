import type { Command } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from './event';
import { recentSessions } from './library';
import { drillsOf } from './plan';
import type { Plan, Session } from './session';
import { saveSession } from './session-commands';
import { eventsOf, isOn } from './team-events';

const MOST_SOURCES = 20;
const MOST_TARGETS = 12;

/** A plan that only repeats its training's title takes the title of the training that it goes to. */
function planFor(to: CalendarEvent, from: CalendarEvent, { title, blocks }: Plan): Plan {
  return { title: title === from.title ? to.title : title, blocks };
}

export interface PlanToCopy {
  from: CalendarEvent;
  title: string;
  plan: Plan;
}

/** Recent plans, the team's own first. One that was used for several weeks is listed once. */
export function plansToCopy(rows: RowReader, to: CalendarEvent): PlanToCopy[] {
  const distinct = new Map<string, PlanToCopy>();
  for (const session of recentSessions(rows)) {
    const { eventId, title, blocks } = session;
    const from = rows.get('events', eventId);
    if (!from || eventId === to.id || drillsOf(blocks).length === 0) continue;
    const key = JSON.stringify([
      title,
      drillsOf(blocks).map(({ name, minutes }) => [name, minutes]),
    ]);
    if (!distinct.has(key)) distinct.set(key, { from, title, plan: planFor(to, from, session) });
  }
  const isOwn = ({ from }: PlanToCopy): number => Number(from.teamId === to.teamId);
  return [...distinct.values()].sort((a, b) => isOwn(b) - isOwn(a)).slice(0, MOST_SOURCES);
}

/** The team's next trainings that have no plan, earliest first. */
export function unplannedAfter(rows: RowReader, { teamId, start }: CalendarEvent): CalendarEvent[] {
  return eventsOf(rows, teamId)
    .filter((event) => event.type === 'training' && event.start > start && isOn(rows, event))
    .filter(({ id }) => !rows.get('sessions', id)?.blocks.length)
    .sort((a, b) => a.start - b.start)
    .slice(0, MOST_TARGETS);
}

/** Passes over a training whose plan is not to be replaced, such as one that has just arrived. */
function planEach(
  trainings: readonly CalendarEvent[],
  mayReplace: (session: Session, userId: string) => boolean,
  planOf: (to: CalendarEvent) => Plan,
): Command {
  return (context) =>
    trainings.flatMap((to) => {
      const session = context.rows.get('sessions', to.id);
      if (session && !mayReplace(session, context.userId)) return [];
      return saveSession(to.id, planOf(to), session?.updatedAt ?? 0)(context);
    });
}

/** Gives each training that has no plan its own copy of this one. */
export function copyPlan(
  from: CalendarEvent,
  plan: Plan,
  trainings: readonly CalendarEvent[],
): Command {
  return planEach(
    trainings,
    ({ blocks }) => blocks.length === 0,
    (to) => planFor(to, from, plan),
  );
}

/** Undoes a copy. */
export function clearPlans(trainings: readonly CalendarEvent[]): Command {
  return planEach(
    trainings,
    ({ updatedBy }, userId) => updatedBy === userId,
    ({ title }) => ({ title, blocks: [] }),
  );
}
