/* global jest */
// Import this before the app's own modules, so that its stand-ins are in place when they load.
import { defaultMatchFormat } from '@gainline/shared/match/format';
import { beginSession, useSession } from '@/lib/session';

jest.mock('@/lib/socket', () => ({ openSocket: () => () => {} }));
jest.mock('@/lib/ids', () => ({ newId: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

export const newId = () => jest.requireActual('node:crypto').randomUUID();

export const coachId = newId();
export const teamId = newId();

const epoch = newId();
const club = {
  programs: [{ id: epoch, name: 'Harbour', timeZone: 'UTC', standardVersion: 1, demo: false }],
  teams: [{ id: teamId, name: 'U18', coachIds: [coachId], format: defaultMatchFormat }],
};

let counter = 0;

/** Has the server answer every sync with these rows. */
export function serve(rows, more) {
  const cursor = { since: ++counter };
  globalThis.fetch = async () => ({
    status: 200,
    ok: true,
    json: async () => ({
      ...{ epoch, time: Date.now(), latestStamp: 0, verdicts: [], fresh: false, remaining: 0 },
      ...{ head: null, rolledBack: false, removed: [] },
      rows: { ...club, ...rows },
      cursor,
      ...more,
    }),
  });
}

/** Signs a coach in with the real session and engine, and waits for these rows to arrive. */
export async function signInWith(rows, token = 'token') {
  serve(rows);
  const coach = { kind: 'coach', userId: coachId, name: 'Jo Marsh', email: 'jo@example.org' };
  await beginSession('https://gainline.example.org', coach, token);
  const { engine } = useSession.getState();
  await engine.sync();
  return engine;
}
