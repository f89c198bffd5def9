import { randomUUID } from 'node:crypto';
import { tableNames } from '@gainline/shared/protocol/tables';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PASSWORD, setUpDetails, syncRequest } from '../testing/api-client';
import { openGuardedClub, outsiders, type GuardedClub } from '../testing/guarded-club';

type Statuses = [nobody: number, player: number, otherCoach: number, otherAdmin: number];
type Aim = (club: GuardedClub) => { id?: string; body?: object };

const alike = (status: number): Statuses => [status, status, status, status];
const forPlayers = (status = 200): Statuses => [401, status, 401, 401];
const forCoaches = (status: number): Statuses => [401, 401, status, status];
/** Another program's admin gets through the door, and finds only their own program. */
const forAdmins = (status: number): Statuses => [401, 401, 403, status];

const sending =
  (body: object): Aim =>
  () => ({ body });
const atPlayer: Aim = ({ player }) => ({ id: player.id });
const atAdmin: Aim = ({ club }) => ({ id: club.admin.userId, body: { role: 'coach' } });

const atFixtures: Aim = ({ club }) => ({
  id: club.teamId,
  body: { base64: btoa('Date,Opponent\n2027-03-21,Oakmere') },
});

const client = 'phone';
const guess = {
  email: 'noor@example.org',
  code: '000000',
  ticket: 'guess',
  dob: '2001-05-17',
  client,
};
const squad = { base64: btoa('Name,DOB\nNoor Haddad,2001-05-17\n') };
const renamedPillars = defaultPillars.map((pillar) => ({ ...pillar, name: `${pillar.name} 2` }));

/** Each route, what each outsider must get, and a well-formed request aimed at the guarded team. */
const routes: Record<string, [Statuses, Aim?]> = {
  'GET /health': [alike(200)],
  'GET /api/openapi.json': [alike(200)],
  'GET /api/live/{slug}': [alike(404), ({ matchId }) => ({ id: matchId.replaceAll('-', '') })],
  'POST /api/set-up': [alike(410), sending({ ...setUpDetails, token: 'guess' })],
  'POST /api/choose-password': [
    alike(410),
    sending({ token: 'guess', password: PASSWORD, client }),
  ],
  'POST /api/sign-in': [alike(401), sending({ ...setUpDetails, email: 'alex.reid@example.org' })],
  'POST /api/forgot-password': [[200, 200, 200, 429], sending({ email: 'who@example.org' })],
  'POST /api/check-link': [alike(410), sending({ token: 'guess' })],
  'GET /api/sign-in': [alike(200)],
  'POST /api/removed-coaches': [
    alike(200),
    ({ club }) => ({ body: { userIds: [club.admin.userId] } }),
  ],
  'POST /api/sign-out': [alike(200)],
  'POST /api/change-password': [
    forCoaches(401),
    sending({ current: 'guess', password: PASSWORD, client }),
  ],
  'POST /api/sync': [forCoaches(401), ({ club }) => ({ body: syncRequest(club.admin.userId) })],

  'POST /api/teams/{id}/fixtures/preview': [forCoaches(404), atFixtures],
  'POST /api/teams/{id}/fixtures': [forCoaches(404), atFixtures],
  'GET /api/feeds/{programId}/{teamId}/{slug}/calendar.ics': [
    alike(404),
    ({ club }) => ({ id: `${club.programId}/${club.teamId}/${'0'.repeat(32)}` }),
  ],
  'POST /api/player/request-code': [alike(200), sending({ email: 'who@example.org' })],
  'POST /api/player/verify-code': [alike(401), sending({ ...guess, email: 'who@example.org' })],
  'POST /api/player/verify-dob': [alike(401), sending(guess)],
  'GET /api/pathway': [forPlayers()],
  'POST /api/pathway/takes': [
    forPlayers(404),
    ({ sealId }) => ({ body: { id: randomUUID(), evaluationId: sealId, text: 'Mine now' } }),
  ],
  'POST /api/pathway/goals': [
    forPlayers(409),
    ({ rows }) => ({ body: { id: rows.goals[0].id, text: 'Mine now', dueDate: null } }),
  ],
  'POST /api/pathway/requests': [
    forPlayers(409),
    ({ rows }) => ({ body: { id: rows.requests[0].id, note: null } }),
  ],
  // The outsider is a team-mate, so this is their own answer, and it takes back none.
  'POST /api/pathway/answers': [
    forPlayers(),
    ({ matchId }) => ({ body: { eventId: matchId, available: null } }),
  ],
  'POST /api/pathway/read': [
    forPlayers(),
    ({ rows }) => ({ body: { ids: rows.notifications.map(({ id }) => id) } }),
  ],

  'GET /api/admin/overview': [forAdmins(200)],
  'GET /api/admin/evaluations.csv': [forAdmins(200)],
  'GET /api/admin/players/{id}/record': [forAdmins(404), atPlayer],
  'DELETE /api/admin/players/{id}': [forAdmins(404), atPlayer],
  'POST /api/admin/players/move': [
    forAdmins(404),
    ({ player, rival }) => ({ body: { playerIds: [player.id], teamId: rival.teamId } }),
  ],
  'POST /api/admin/accounts': [
    forAdmins(400),
    ({ club }) => ({
      body: { name: 'Spy', role: 'admin', email: 'spy@example.org', teamIds: [club.teamId] },
    }),
  ],
  'POST /api/admin/accounts/{id}/reset-password': [forAdmins(404), atAdmin],
  'PATCH /api/admin/accounts/{id}': [
    forAdmins(404),
    ({ club }) => ({ id: club.admin.userId, body: { email: 'spy@example.org' } }),
  ],
  'PATCH /api/admin/program': [forAdmins(200), sending({ name: 'Mine' })],
  'PUT /api/admin/accounts/{id}/role': [forAdmins(404), atAdmin],
  'DELETE /api/admin/accounts/{id}': [forAdmins(404), atAdmin],
  'POST /api/admin/import/preview': [
    forAdmins(200),
    sending({ base64: btoa('Name,DOB\nKit,2010-01-02\n') }),
  ],
  'POST /api/admin/import': [
    forAdmins(404),
    ({ club }) => ({ body: { ...squad, teamId: club.teamId } }),
  ],
  'POST /api/admin/seasons': [
    forAdmins(404),
    ({ club, rival }) => ({
      body: {
        id: randomUUID(),
        follows: null,
        name: 'Mine',
        endingName: 'Old',
        startsAt: 1,
        moves: [{ teamId: club.teamId, playersTo: rival.teamId, coachesTo: null, archive: true }],
      },
    }),
  ],
  'PATCH /api/admin/seasons/{id}': [
    forAdmins(404),
    ({ rows }) => ({ id: rows.seasons[0].id, body: { name: 'Mine' } }),
  ],
  'POST /api/admin/standard': [forAdmins(200), sending({ basedOn: 1, pillars: renamedPillars })],
  'POST /api/admin/players/also-plays-for': [
    forAdmins(404),
    ({ player, rival }) => ({
      body: { playerIds: [player.id], teamId: rival.teamId, plays: true },
    }),
  ],
  'PATCH /api/admin/teams/{id}': [
    forAdmins(200),
    ({ club, rival }) => ({
      id: club.teamId,
      body: { name: 'Mine', add: [rival.admin.userId] },
    }),
  ],
};

let guarded: GuardedClub;
beforeAll(async () => void (guarded = await openGuardedClub()));
afterAll(() => guarded.club.close());

test('every route in the OpenAPI document has a row', async () => {
  const { paths } = (await guarded.club.call('GET', '/api/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(routes).sort()).toEqual(served.sort());
  expect(tableNames.filter((table) => guarded.rows[table].length === 0)).toEqual([]);
});

test.for(Object.entries(routes))(
  '%s shows and changes nothing for an outsider',
  async ([route, [expected, aim]]) => {
    const { club, tokenOf, secrets, rows, readRows } = guarded;
    const [method, path] = route.split(' ');
    const { id, body } = aim?.(guarded) ?? {};

    const replies = [];
    for (const outsider of outsiders) {
      replies.push(
        await club.call(method, path.replace(/\{.+\}/, id), await tokenOf(outsider), body),
      );
    }

    expect(replies.map(({ status }) => status)).toEqual(expected);
    expect(JSON.stringify(replies)).not.toMatch(secrets);
    expect(await readRows()).toEqual(rows);
    expect((await club.call('GET', '/api/admin/overview', club.admin.token)).status).toBe(200);
  },
);
