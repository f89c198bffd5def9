import { randomUUID } from 'node:crypto';
import { addObservation } from '@gainline/shared/evaluation/observation-commands';
import { defineTest } from '@gainline/shared/fitness/test-commands';
import { recordScore } from '@gainline/shared/match/live-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { replyToTake } from '@gainline/shared/pathway/reply-commands';
import { formerPlayer } from '@gainline/shared/people/former-player';
import { writing } from '@gainline/shared/protocol/command';
import { answerFor, markAllHere, markPlayer } from '@gainline/shared/register/register-commands';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { fileDrills } from '@gainline/shared/schedule/library';
import { recordWelfare } from '@gainline/shared/welfare/welfare-commands';
import { newFeedLink } from '@gainline/shared/schedule/feed';
import { write } from '../ledger/ledger';
import { addSharedPlayer, publish } from '../pathway/testing/pathway-club';
import { addAsks, addSeal } from './player-record';
import type { TestClub } from './test-club';

/** A match that kicks off now. Returns its id. */
export async function addMatch(club: TestClub): Promise<string> {
  const [id, start] = [randomUUID(), club.services.now()];
  const event = { id, teamId: club.teamId, title: 'v Oakmere', start, end: start + 7_200_000 };
  await club.run(
    club.admin,
    createEvent({ ...event, type: 'match', location: null, opponent: 'Oakmere' }),
  );
  return id;
}

export interface Stock {
  /** Noor Haddad, a shared adult, and her token. */
  player: { id: string; token: string };
  sealId: string;
  matchId: string;
}

/** Gives the club's first team a row in every synced table. The match stands at 5–0. */
export async function stockClub(club: TestClub): Promise<Stock> {
  const { admin } = club;
  const player = await addSharedPlayer(club);
  const sealId = await addSeal(club, player.id, [3, 3, 3, 3, 3, 3], {
    summary: 'Noor leads well.',
  });
  await publish(club, sealId);
  await addAsks(club, player.id, ['Noor will pass off both hands'], 'From Noor');
  const take = { id: randomUUID(), evaluationId: sealId, text: 'Noor agrees.' };
  await club.call('POST', '/api/pathway/takes', player.token, take);

  const [matchId, eventId] = [await addMatch(club), randomUUID()];
  const sprint = { name: 'Sprint', value: 5.4, unit: 's', date: '2027-01-02' };
  const training = { id: eventId, teamId: club.teamId, title: 'Training', start: 1, end: 2 };
  const plan = { id: eventId, eventId, title: 'Rucks', blocks: [] };
  for (const command of [
    replyToTake(take.id, 'Thank you, Noor.'),
    addObservation({
      id: randomUUID(),
      playerId: player.id,
      pillarKey: 'skills',
      text: 'Noor saw the gap.',
    }),
    pickPlayer(matchId, player.id, 'starter'),
    newFeedLink(club.teamId),
    recordScore(matchId, 'try', 'us'),
    markAllHere(matchId),
    markPlayer(matchId, player.id, true),
    answerFor(matchId, player.id, true),
    recordWelfare(player.id, { kind: 'injured', startedOn: sprint.date, until: null }),
    defineTest({ ...sprint, better: 'lower' }),
    createEvent({ ...training, type: 'training', location: null }),
    fileDrills(eventId, [
      {
        id: eventId,
        name: 'Warm-up',
        drills: [{ id: eventId, name: 'Jog', minutes: 5, points: '', equipment: null }],
      },
    ]),
    writing(
      { table: 'sessions', op: 'insert', payload: plan },
      {
        table: 'testResults',
        op: 'insert',
        payload: { ...sprint, id: randomUUID(), playerId: player.id },
      },
    ),
  ]) {
    await club.run(admin, command);
  }
  const earlier = { id: eventId, eventId, title: 'Lost plan', blocks: [] };
  await club.run(admin, writing({ table: 'sessions', op: 'insert', payload: earlier }));
  await club.run(admin, writing({ table: 'sessions', op: 'insert', payload: plan, opened: null }));
  await write(club.services, club.programId, async (tx) =>
    tx.put({ table: 'formerPlayers', row: formerPlayer(club.teamId, player.id, 'Noor Haddad') }),
  );
  const season = { id: randomUUID(), name: '2026/27', startsAt: 0, teamNames: [] };
  await write(club.services, club.programId, async (tx) =>
    tx.put({ table: 'seasons', row: season }),
  );
  return { player, sealId, matchId };
}
