import { isDeepStrictEqual } from 'node:util';
import { matchStateOf } from '@gainline/shared/match/match-state';
import type { Check } from './ending';
import { modelMatch } from './model';

/** The fold agrees with the model on every match, and no action is stored that nobody tapped. */
export const matchesFollowModel: Check = function* ({ witness, rows }) {
  for (const { id: matchId, sheet } of rows.all('matches')) {
    const log = witness.deeds.flatMap(({ table, payload }) => {
      if (table !== 'matchActions' || payload.matchId !== matchId) return [];
      const stored = rows.get('matchActions', payload.id);
      return stored ? { ...payload, at: stored.createdAt } : [];
    });
    const starters = sheet.filter(({ starts }) => starts).map(({ playerId }) => playerId);
    const { score, lineup } = matchStateOf(rows, matchId) ?? {};
    const actions = rows.where('matchActions', 'matchId', matchId).length;
    const expected = { ...modelMatch(log, starters), actions: log.length };
    if (!isDeepStrictEqual({ score, lineup, actions }, expected)) {
      yield `${JSON.stringify({ score, lineup, actions })}, not ${JSON.stringify(expected)}`;
    }
  }
};
