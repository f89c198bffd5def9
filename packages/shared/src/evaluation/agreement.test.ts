import { assert, describe, expect, it } from 'vitest';
import { measureAgreement, type Rating } from './agreement';

const pillarKeys = ['skills', 'game-sense', 'athleticism', 'mindset', 'self-care', 'teamship'];

type Scorer = (player: number, pillarKey: string) => number;
const evenHanded: Scorer = (player) => 1 + (player % 3);

function scores(coachId: string, players: number, scorer = evenHanded): Rating[] {
  return Array.from({ length: players }).flatMap((_, player) =>
    pillarKeys.map((pillarKey) => ({
      coachId,
      playerId: `player-${player}`,
      pillarKey,
      band: scorer(player, pillarKey),
    })),
  );
}

function measured(...staff: Rating[][]) {
  const agreement = measureAgreement(staff.flat());
  assert(agreement.kind === 'measured');
  return agreement;
}

describe('staff agreement', () => {
  it.each<[string, Rating[], RegExp]>([
    ['one coach scored alone', scores('ana', 30), /this round has 0/],
    ['four players were shared', [...scores('ana', 30), ...scores('ben', 4)], /this round has 4/],
    [
      'a second coach saw one pillar',
      [...scores('ana', 8), ...scores('ben', 8).filter(({ pillarKey }) => pillarKey === 'skills')],
      /only one coach/,
    ],
  ])('has too little data when %s', (_, ratings, words) => {
    expect(measureAgreement(ratings)).toEqual({
      kind: 'too-little-data',
      words: expect.stringMatching(words),
    });
  });

  it('is strong when the staff tell players apart in the same way', () => {
    expect(measured(scores('ana', 6), scores('ben', 6))).toMatchObject({
      alpha: 1,
      level: 'strong',
      players: 6,
    });
  });

  it('claims nothing when everyone gave the same band everywhere', () => {
    const agreement = measured(
      scores('ana', 6, () => 3),
      scores('ben', 6, () => 3),
    );
    expect(agreement).toMatchObject({ alpha: null, level: 'narrow' });
    expect(agreement.coaches.map(({ offset }) => offset)).toEqual([0, 0]);
  });

  it('does not call one stray band among identical ones low agreement', () => {
    const stray: Scorer = (player, key) => (player === 0 && key === 'skills' ? 4 : 3);
    expect(
      measured(
        scores('ana', 6, () => 3),
        scores('ben', 6, stray),
      ).level,
    ).toBe('narrow');
  });

  it('puts the pillar that the staff read most differently first', () => {
    const lift: Record<string, number> = { mindset: 2, teamship: 1 };
    const { pillars } = measured(
      scores('ana', 6),
      scores('ben', 6, (player, key) => evenHanded(player, key) + (lift[key] ?? 0)),
    );
    expect(pillars.slice(0, 3).map(({ pillarKey, words }) => [pillarKey, words])).toEqual([
      ['mindset', '2.0 bands apart on average. Two or more apart on 6 of 6 players.'],
      ['teamship', '1.0 bands apart on average.'],
      ['athleticism', 'The staff gave the same bands.'],
    ]);
  });

  it('shows how far a generous coach sits above the others', () => {
    const generous: Scorer = (player, key) => evenHanded(player, key) + 1;
    const { coaches, level } = measured(
      scores('ana', 6),
      scores('ben', 6),
      scores('cai', 6, generous),
    );
    expect(level).toBe('weak');
    expect(coaches.map(({ coachId, words }) => [coachId, words])).toEqual([
      ['cai', 'Scores 1.0 bands above the others on average.'],
      ['ana', 'Scores 0.5 bands below the others on average.'],
      ['ben', 'Scores 0.5 bands below the others on average.'],
    ]);
  });

  it('compares a coach only on the players they shared, and only with enough of them', () => {
    const { coaches } = measured(
      scores('ana', 9),
      scores('ben', 9),
      scores('cai', 2),
      scores('abe', 1),
    );
    expect(coaches.slice(2)).toMatchObject([
      { coachId: 'cai', offset: 0, comparisons: 12 },
      { coachId: 'abe', offset: null, comparisons: 6 },
    ]);
  });
});
