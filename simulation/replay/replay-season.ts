import { TestClub } from '@gainline/api/testing/test-club';
import { seasonsOf } from '@gainline/shared/season/season';
import { teamSeason, type SeasonLine } from '@gainline/shared/season/team-season';
import { parseMatch, type RecordedMatch } from './recorded-match';
import { rollFor, type Output } from './replay-lines';
import { MatchReplay, type Side } from './replay-match';

const MATCHES_A_SEASON = 24;

function expectedOf(matches: readonly RecordedMatch[], shirt: number): Partial<SeasonLine> {
  const own = matches.flatMap(({ expected }) => expected?.players?.[shirt] ?? []);
  const sum = (field: 'minutes' | 'points'): number => own.reduce((n, it) => n + it[field], 0);
  return { appearances: own.length, minutes: sum('minutes'), points: sum('points') };
}

/** Replays the first matches as one team's season, and returns how many totals are wrong. */
export async function replaySeason(lines: readonly string[], output: Output): Promise<number> {
  const matches = lines
    .filter((line) => line.trim())
    .slice(0, MATCHES_A_SEASON)
    .map(parseMatch);
  const club = await TestClub.open();
  await club.listen();
  const side: Side = { teamId: club.teamId, playerIds: new Map() };
  for (const match of matches) {
    await new MatchReplay(club, match, rollFor(match), side).run();
    club.clock.time += 7 * 24 * 3_600_000;
  }
  const season = await club.read((rows) => teamSeason(rows, side.teamId, seasonsOf(rows)[0]));
  await club.close();

  let wrong = 0;
  for (const [shirt, playerId] of side.playerIds) {
    const { appearances, minutes, points } =
      season.lines.find((it) => it.playerId === playerId) ?? {};
    const got = JSON.stringify({ shirt, appearances, minutes, points });
    const expected = JSON.stringify({ shirt, ...expectedOf(matches, shirt) });
    output.result(got);
    if (got === expected) continue;
    output.note(`Expected ${expected} but got ${got}`);
    wrong += 1;
  }
  output.note(`${season.matches.length} matches, ${side.playerIds.size} players, ${wrong} wrong`);
  return wrong;
}
