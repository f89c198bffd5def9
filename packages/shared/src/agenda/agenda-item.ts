export const priorities = {
  liveMatch: 100,
  toScore: 90,
  toSeal: 80,
  fromPlayer: 70,
  startingSoon: 60,
  today: 40,
} as const;

export interface AgendaItem {
  type: 'liveMatch' | 'score' | 'seal' | 'request' | 'goal' | 'match' | 'training' | 'event';
  /** The event, window, round, request or goal. */
  refId: string;
  title: string;
  /** When it starts or closes or, for what a player sent, since when it has waited. */
  dueAt: number;
  priority: number;
  reason: string;
  /** The screen that it opens. */
  path: string;
}
