import { setTimeout as delay } from 'node:timers/promises';
import { PROTOCOL_VERSION } from '@gainline/shared/protocol/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import { beginSession, reopenSession, signOut, useSession } from './session';

jest.mock('./socket', () => ({ openSocket: () => () => {} }));
jest.mock('./ids', () => ({ newId: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

const SERVER = 'https://gainline.example.org';
const USER_ID = '3f1b2c44-8a51-4f0e-9d67-5c2a7b9e1d03';
const coach = { kind: 'coach', userId: USER_ID, name: 'Jo Marsh', email: 'jo@example.org' };
const nothingNew = {
  epoch: USER_ID,
  time: 1,
  latestStamp: 0,
  head: null,
  rolledBack: false,
  removed: [],
  verdicts: [],
  rows: {},
  cursor: { since: 1 },
  fresh: true,
  remaining: 0,
};

const answerWith = (status, body) =>
  (globalThis.fetch = jest.fn(async () => ({
    status,
    ok: status === 200,
    json: async () => body,
  })));

async function syncOnce() {
  const { engine } = useSession.getState();
  await engine.sync();
  return engine.status.connection.state;
}

beforeEach(async () => {
  answerWith(200, nothingNew);
  await beginSession(SERVER, coach, 'secret-token');
  await syncOnce();
});

afterEach(signOut);

test('the token goes to the keychain and the server, and never into storage', async () => {
  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('token', 'secret-token', {
    service: 'gainline',
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const [url, { headers, body }] = fetch.mock.lastCall;
  expect([url, headers.authorization]).toEqual([`${SERVER}/api/sync`, 'Bearer secret-token']);
  expect(JSON.parse(body)).toMatchObject({ protocol: PROTOCOL_VERSION, userId: USER_ID });

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Jo Marsh');
  expect(stored).not.toContain('secret-token');
});

test('starting while the keychain is locked signs nobody out, and sync resumes on unlock', async () => {
  const unlocked = Keychain.getGenericPassword.getMockImplementation();
  Keychain.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  await reopenSession();
  expect(await syncOnce()).toBe('offline');
  expect(useSession.getState().device.session).toEqual(coach);

  Keychain.getGenericPassword.mockImplementation(unlocked);
  expect(await syncOnce()).toBe('online');
});

test('a sign-in that the server has ended leads back to signing in', async () => {
  answerWith(401, { code: 'signedOut', message: 'Sign in again to carry on.' });
  const lapsed = new Promise((resolve) => useSession.subscribe(resolve));
  await syncOnce();
  expect(await lapsed).toMatchObject({
    engine: undefined,
    device: { session: null, lapsed: coach },
  });
});

test("a removed coach's data leaves the phone, and so does a lapsed one's when another signs in", async () => {
  const keysOfJo = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER_ID));
  const until = (isSo) =>
    new Promise((resolve) => useSession.subscribe(({ device }) => isSo(device) && resolve(device)));
  const lapse = async () => {
    answerWith(401, { code: 'signedOut', message: 'Sign in again to carry on.' });
    await Promise.all([until((device) => device.lapsed), syncOnce()]);
  };
  await AsyncStorage.setItem(
    `gainline/${encodeURIComponent(SERVER)}/${USER_ID}/cache/players`,
    '{}',
  );

  await lapse();
  answerWith(200, { ...nothingNew, userIds: [] });
  await beginSession(SERVER, { ...coach, userId: USER_ID.replace('3f', '4a') }, 'other-token');
  expect((await keysOfJo()).join()).not.toContain('cache');

  await beginSession(SERVER, coach, 'secret-token');
  await lapse();
  answerWith(200, { userIds: [USER_ID] });
  const [device] = await Promise.all([until(({ removed }) => removed), reopenSession()]);
  expect(device).toMatchObject({ lapsed: null, removed: { unsent: 0 } });
  expect(await keysOfJo()).toEqual([]);
});

test('signing out tells the server and empties the keychain, even if that is slow to read', async () => {
  const read = Keychain.getGenericPassword.getMockImplementation();
  Keychain.getGenericPassword.mockImplementationOnce((options) =>
    delay(20).then(() => read(options)),
  );
  await signOut();
  await delay(0);
  const [, { headers }] = fetch.mock.calls.find(([url]) => url === `${SERVER}/api/sign-out`);
  expect(headers.authorization).toBe('Bearer secret-token');
  expect(await Keychain.getGenericPassword({ service: 'gainline' })).toBe(false);
});
