import { nameFinder } from '../people/name-finder';
import type { Player } from '../people/player';
import { byName } from '../people/player-search';
import { squadOf } from '../people/squad';
import type { Command, Write } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { sameValue } from '../protocol/same-value';
import { matcherFor } from '../text/matcher';
import { drillKey, libraryId } from './library-drill';
import { drillsOf } from './plan';
import type { Block, Drill, Session } from './session';

const RECENT_SESSIONS = 60;

const recents = new WeakMap<readonly Session[], readonly Session[]>();

/** The latest saved first. They are picked once for each change, so that no tap sorts old seasons. */
export function recentSessions(rows: RowReader): readonly Session[] {
  const all = rows.all('sessions');
  const recent =
    recents.get(all) ??
    [...all].sort((a, b) => b.updatedAt - a.updatedAt).slice(0, RECENT_SESSIONS);
  recents.set(all, recent);
  return recent;
}

/** The program's drills by name, with any that only the coach's own recent plans hold. */
export function drillLibrary(rows: RowReader): Drill[] {
  const own = recentSessions(rows).flatMap(({ blocks }) => drillsOf(blocks));
  const drills = new Map(own.reverse().map((drill) => [drillKey(drill.name), drill]));
  for (const { removed, updatedAt, ...drill } of rows.all('libraryDrills')) {
    if (removed) drills.delete(drillKey(drill.name));
    else drills.set(drillKey(drill.name), drill);
  }
  return [...drills.values()].sort(byName);
}

/** The drills that hold what was typed. Those that begin with it come first. */
export function drillsNamed(library: readonly Drill[], typed: string): Drill[] {
  const [matches, start] = [matcherFor(typed), drillKey(typed)];
  const begins = ({ name }: Drill): number => Number(drillKey(name).startsWith(start));
  return library.filter(({ name }) => matches(name)).sort((a, b) => begins(b) - begins(a));
}

/** The drills that train the pillar and are not in the plan yet. */
export function drillsFor(
  library: readonly Drill[],
  pillarKey: string,
  blocks: readonly Block[],
): Drill[] {
  const planned = new Set(drillsOf(blocks).map(({ name }) => drillKey(name)));
  return library.filter(
    ({ name, pillars }) => pillars?.includes(pillarKey) && !planned.has(drillKey(name)),
  );
}

function contentOf({
  name,
  minutes,
  points,
  equipment,
  pillars = [],
}: Drill): Required<Omit<Drill, 'id'>> {
  return { name, minutes, points, equipment, pillars };
}

function entryFor(drill: Drill, removed: boolean): Write[] {
  const payload = { ...contentOf(drill), id: libraryId(drill.name), removed };
  return [{ table: 'libraryDrills', op: 'insert', payload }];
}

/** Other teams' coaches read the library, so whatever names one of the squad stays in the plan. */
function withoutPlayers(drills: readonly Drill[], squad: readonly Player[]): Drill[] {
  const namesPlayer = nameFinder(squad);
  // Without its capital, "ball" or "mark" is no name.
  const isPrivate = (text: string): boolean =>
    namesPlayer(text, 'surely') ||
    namesPlayer((text.match(/\p{Lu}[\p{L}'’]*/gu) ?? []).join(' '), 'loosely');
  return drills
    .filter(({ name }) => !isPrivate(name))
    .map(({ points, equipment, ...drill }) => ({
      ...drill,
      points: points
        .split('\n')
        .filter((point) => !isPrivate(point))
        .join('\n'),
      equipment: equipment && isPrivate(equipment) ? null : equipment,
    }));
}

/**
 * Goes with saving a plan, and files the drills that are new or changed in it. What a coach left
 * blank keeps what the library has.
 */
export function fileDrills(eventId: string, blocks: readonly Block[]): Command {
  return ({ rows }) => {
    // A copied plan keeps its drills' ids, and must not undo what the library has learnt since.
    const saved = [rows.get('sessions', eventId), ...recentSessions(rows)].flatMap((session) =>
      drillsOf(session?.blocks ?? []),
    );
    const isFiled = (drill: Drill): boolean =>
      saved.some((each) => each.id === drill.id && sameValue(contentOf(each), contentOf(drill))) &&
      rows.get('libraryDrills', libraryId(drill.name)) !== undefined;
    const teamId = rows.get('events', eventId)?.teamId;
    const drills = withoutPlayers(
      drillsOf(blocks).filter((drill) => !isFiled(drill)),
      teamId ? squadOf(rows, teamId) : [],
    );
    const distinct = new Map(drills.map((drill) => [libraryId(drill.name), drill]));
    return [...distinct].flatMap(([id, drill]) => {
      const filed = rows.get('libraryDrills', id);
      if (!filed || filed.removed) return [entryFor(drill, false)];
      const filled = {
        ...drill,
        points: drill.points || filed.points,
        equipment: drill.equipment ?? filed.equipment,
        pillars: drill.pillars?.length ? drill.pillars : filed.pillars,
      };
      return sameValue(contentOf(filled), contentOf(filed)) ? [] : [entryFor(filled, false)];
    });
  };
}

/** Takes a drill out of the library, or puts it back. The plans that have it keep it. */
export function setDrillRemoved(drill: Drill, removed: boolean): Command {
  return () => [entryFor(drill, removed)];
}
