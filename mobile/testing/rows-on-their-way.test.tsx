import { coachId, newId, signInWith, teamId } from './signed-in';
import { join } from 'node:path';
import { openRound, openWindow } from '@gainline/shared/evaluation/window-commands';
import { writing } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { standardId } from '@gainline/shared/standard/standard';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { restoreSession, signOut, useSession } from '@/lib/session';

const ids = {
  player: newId(),
  window: newId(),
  teammate: newId(),
  round: newId(),
  unplanned: newId(),
  planned: newId(),
};

const readingHistory = { historyLoaded: false };
const downloading = { progress: { received: 500, remaining: 500 } };

/** Opens a screen while the engine reports `unfinished`. Returns a way to change that report. */
function openDuring(unfinished: object, url: string) {
  const { engine } = useSession.getState();
  const settled = engine.status;
  const report = (status) =>
    Object.defineProperty(engine, 'status', {
      configurable: true,
      value: { ...settled, ...status },
    });
  report(unfinished);
  renderRouter(join(__dirname, '../src/app'), { initialUrl: url });
  return (status = {}) => act(() => report(status).notes.set('redraw', newId()));
}

async function expectToWait(unfinished: object, url: string, words: RegExp) {
  const finish = openDuring(unfinished, url);
  await screen.findAllByRole('button');
  expect(screen.queryAllByText(words).length).toBe(0);
  await finish();
  await screen.findAllByText(words);
}

async function signInToClub() {
  jest.useRealTimers();
  const now = Date.now();
  const end = now + 3_600_000;
  const engine = await signInWith({
    users: [{ id: coachId, name: 'Jo Marsh', role: 'coach', removed: false }],
    standards: [{ id: standardId(1), version: 1, pillars: defaultPillars, publishedAt: now }],
  });
  const player = { teamId, name: 'Noor Haddad', dob: '2010-03-04', email: null, position: null };
  const terms = { closesAt: end, leadCoachId: coachId, raterIds: [coachId] };
  const training = { teamId, type: 'training', title: 'Rucks', start: now, end, location: null };
  const blocks = [{ id: newId(), name: 'Warm-up', drills: [] }];
  for (const command of [
    writing({ table: 'players', op: 'insert', payload: { ...player, id: ids.player } }),
    openWindow({ ...terms, id: ids.window, playerId: ids.player }),
    writing({ table: 'players', op: 'insert', payload: { ...player, id: ids.teammate } }),
    openRound({ ...terms, id: ids.round, name: 'Winter round', playerIds: [ids.teammate] }),
    createEvent({ ...training, id: ids.unplanned }),
    createEvent({ ...training, id: ids.planned }),
    saveSession(ids.planned, { title: 'Quick ball', blocks }, 0),
  ]) {
    expect(await engine.record(command)).toMatchObject({ saved: true });
  }
}

// The first screen would otherwise open an engine of its own.
beforeAll(restoreSession);
afterEach(() => void delete useSession.getState().engine.status);
afterAll(() => {
  jest.useRealTimers();
  return signOut();
});

describe('with nothing on the device', () => {
  beforeAll(() => signInWith({ teams: [] }));

  test.each([
    ['/calendar', /No events yet/],
    ['/evaluate', /No evaluations yet/],
    ['/event/new', /No team yet/],
    ['/notifications', /Nothing yet/],
    ['/players/grid', /No players in this team/],
    ['/standard', /Not on this device yet/],
  ])('%s says %s only after the download', (url, words) => expectToWait(downloading, url, words));
});

describe('with the recent rows on the device', () => {
  beforeAll(signInToClub);

  test.each([
    [/Save session/, `/session/${ids.unplanned}`],
    [/Submit my scores/, `/evaluation/${ids.window}`],
    [/Next pillar/, `/round/${ids.round}`],
    [/No drills yet/, `/run-sheet/${ids.unplanned}`],
    [/Nothing is planned yet/, `/event/${ids.unplanned}`],
    [/No history yet|not evaluated yet/, `/players/${ids.player}?tab=history`],
  ])('%s waits for the older ones', (words, url) => expectToWait(readingHistory, url, words));

  test('a session that is there shows at once', async () => {
    openDuring(readingHistory, `/session/${ids.planned}`);
    await screen.findByText('Warm-up');
  });

  test('an editor neither waits for a signal, nor closes for a later download', async () => {
    const report = openDuring({ connection: { state: 'unknown' } }, `/session/${ids.unplanned}`);
    await screen.findByText('Save session');
    await report(downloading);
    expect(screen.getByText('Save session')).toBeOnTheScreen();
  });
});
