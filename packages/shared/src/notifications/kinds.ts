import type { Notification } from './notification';

/** What a coach can turn on and off. */
export const topics = ['evaluations', 'players', 'schedule'] as const;
export type Topic = (typeof topics)[number];

interface Kind {
  topic: Topic;
  /** Warns of a deadline, and means nothing once that has passed or been met. */
  reminds?: true;
  pathTo(refId: string): string;
}

const aWindow: Kind = { topic: 'evaluations', pathTo: (id) => `/evaluation/${id}` };
const aRound: Kind = { topic: 'evaluations', pathTo: (id) => `/round/${id}` };
const aPlayersGoals: Kind = { topic: 'players', pathTo: (id) => `/players/${id}?tab=goals` };
const aSession: Kind = { topic: 'schedule', pathTo: (id) => `/session/${id}` };

const kinds = {
  windowOpened: aWindow,
  roundOpened: aRound,
  windowClosing: { ...aWindow, reminds: true },
  roundClosing: { ...aRound, reminds: true },
  windowChanged: aWindow,
  roundChanged: aRound,
  windowToSeal: aWindow,
  roundToSeal: aRound,
  windowScoreSetAside: aWindow,
  roundScoreSetAside: aRound,
  request: aPlayersGoals,
  goalProposed: aPlayersGoals,
  checkTeamSheet: { topic: 'players', pathTo: (id) => `/match/${id}/team-sheet` },
  checkPlayer: { topic: 'players', pathTo: (id) => `/players/${id}?tab=season` },
  take: { ...aWindow, topic: 'players' },
  matchStarting: { topic: 'schedule', reminds: true, pathTo: (id) => `/match/${id}` },
  sessionStarting: { ...aSession, reminds: true },
  eventChanged: { topic: 'schedule', pathTo: (id) => `/event/${id}` },
  editReplaced: { topic: 'schedule', pathTo: () => '/settings' },
  // These two are no longer sent, and old ones still open.
  eventReplaced: { topic: 'schedule', pathTo: (id) => `/event/${id}` },
  sessionReplaced: aSession,
  // These two go to players.
  published: { topic: 'evaluations', pathTo: () => '/pathway' },
  scheduleChanged: { topic: 'schedule', pathTo: () => '/pathway?tab=schedule' },
} satisfies Record<string, Kind>;

export type NotificationKind = keyof typeof kinds;

const kindsByName = new Map<string, Kind>(Object.entries(kinds));

/** Undefined for a kind that is newer than this app. */
export function topicOf(kind: string): Topic | undefined {
  return kindsByName.get(kind)?.topic;
}

export function isReminder(kind: string): boolean {
  return kindsByName.get(kind)?.reminds ?? false;
}

/** The screen that a notification opens. */
export function targetOf({ kind, refId }: Pick<Notification, 'kind' | 'refId'>): string {
  return kindsByName.get(kind)?.pathTo(refId) ?? '/';
}
