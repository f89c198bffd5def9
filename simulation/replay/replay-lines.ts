import { createHash } from 'node:crypto';
import { TestClub } from '@gainline/api/testing/test-club';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { parseMatch, type RecordedMatch, type Result } from './recorded-match';
import { MatchReplay } from './replay-match';
import type { Roll } from './schedule';

/** Every new phone pulls all of its program's coaches, so a fresh server keeps that short. */
const MATCHES_A_SERVER = 25;

export interface Output {
  result(line: string): void;
  note(line: string): void;
}

/** Seeded by the match's id, so that a match plays out the same alone as in a file. */
export function rollFor({ id }: RecordedMatch): Roll {
  const random = xoroshiro128plus(createHash('sha256').update(String(id)).digest().readInt32BE());
  return (min, max) => unsafeUniformIntDistribution(min, max, random);
}

function misses({ expected }: RecordedMatch, result: Result): string[] {
  const wanted = { ...expected, lineup: expected?.lineup?.toSorted((a, b) => a - b) };
  const missed = (['us', 'them', 'lineup'] as const)
    .filter((key) => wanted[key] !== undefined && String(wanted[key]) !== String(result[key]))
    .map((key) => `expected ${key} ${wanted[key]} but got ${result[key]}`);
  return wanted.players ? [...missed, ...playerMisses(wanted.players, result.players)] : missed;
}

/** Records give whole minutes, so a player's may be one out. */
function playerMisses(expected: Result['players'], got: Result['players']): string[] {
  const none = { minutes: 0, points: 0 };
  return Object.keys({ ...expected, ...got }).flatMap((shirt) => {
    const [wanted = none, own = none] = [expected[shirt], got[shirt]];
    const isRight = wanted.points === own.points && Math.abs(wanted.minutes - own.minutes) <= 1;
    return isRight
      ? []
      : `expected shirt ${shirt} ${JSON.stringify(wanted)} but got ${JSON.stringify(own)}`;
  });
}

/** Replays each line that is not blank, and returns how many failed. A bad one stops no other. */
export async function replayLines(lines: readonly string[], output: Output): Promise<number> {
  const totals = { matches: 0, failed: 0, fromTimeline: 0 };
  let club: TestClub | undefined;

  for (const [index, line] of lines.entries()) {
    if (!line.trim()) continue;
    if (!club || totals.matches % MATCHES_A_SERVER === 0) {
      await club?.close();
      club = await TestClub.open();
      await club.listen();
    }
    totals.matches += 1;
    const note = (what: string): void => output.note(`Line ${index + 1}: ${what}`);
    let problems: string[];
    try {
      const match = parseMatch(line);
      const replayed = await new MatchReplay(club, match, rollFor(match)).run();
      output.result(JSON.stringify({ id: match.id, ...replayed.result }));
      for (const refusal of replayed.refused) note(`the app refused the ${refusal}`);
      totals.fromTimeline += replayed.fromTimeline;
      problems = [...replayed.disagreements, ...misses(match, replayed.result)];
    } catch (error) {
      problems = [`cannot be replayed. ${error instanceof Error ? error.message : error}`];
    }
    problems.push(...club.faults.splice(0).map((fault) => `the server faulted: ${fault}`));
    problems.forEach(note);
    if (problems.length > 0) totals.failed += 1;
  }

  await club?.close();
  const { matches, failed, fromTimeline } = totals;
  output.note(
    `${matches} matches, ${failed} failed, ${fromTimeline} conversions added from the timeline`,
  );
  return failed;
}
