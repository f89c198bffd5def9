import { addDemoEvaluations } from '@gainline/api/demo/evaluations';
import { addDemoMatches } from '@gainline/api/demo/matches';
import { addDemoPathway } from '@gainline/api/demo/pathway';
import { demoAdmin, foundDemoClub } from '@gainline/api/demo/people';
import { addDemoSchedule } from '@gainline/api/demo/schedule';
import { addDemoSquad } from '@gainline/api/demo/squad';
import { Workspace } from '@gainline/api/ledger/workspace';
import type { TestClub, TestCoach } from '@gainline/api/testing/test-club';
import type { RowReader } from '@gainline/shared/protocol/rows';

function samplesOf(rows: RowReader) {
  const windowThatIs = (wanted: string) =>
    rows.all('windows').find(({ status }) => status === wanted)!;
  const matchThatIs = (isOver: boolean) =>
    rows
      .all('matchActions')
      .find(
        ({ matchId }) =>
          isOver ===
          rows.where('matchActions', 'matchId', matchId).some((each) => each.clockKind === 'end'),
      )!.matchId;
  const [take] = rows.all('takes');
  return {
    open: windowThatIs('open'),
    closed: windowThatIs('closed'),
    sealedRoundId: rows.get('windows', take!.evaluationId)!.roundId,
    sealId: take!.evaluationId,
    player: rows.get('players', take!.playerId)!,
    request: rows.all('requests')[0]!,
    liveMatch: rows.get('matches', matchThatIs(false))!,
    playedMatchId: matchThatIs(true),
    registerId: rows.all('registers').find(({ roll }) => roll.length > 0)!.id,
    stoodDownId: rows.all('welfareRecords').find((it) => it.kind === 'stoodDown' && !it.clearedOn)!
      .playerId,
    trainingId: rows.all('sessions')[0]!.eventId,
  };
}

export type Demo = ReturnType<typeof samplesOf> & { admin: TestCoach };

/** Adds the demo club to the server, and picks out one of each thing that has a screen. */
export async function addDemoClub({ services }: TestClub): Promise<Demo> {
  const demo = await foundDemoClub(services, '');
  for (const add of [
    addDemoSchedule,
    addDemoMatches,
    addDemoEvaluations,
    addDemoPathway,
    addDemoSquad,
  ])
    await add(demo);
  const { programId, adminId: userId } = demo;
  const samples = await new Workspace(services.db, programId).read(samplesOf);
  return { ...samples, admin: { ...demoAdmin, programId, userId } };
}
