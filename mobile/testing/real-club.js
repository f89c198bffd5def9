/* global afterAll, afterEach, beforeAll, beforeEach, expect, jest */
// Gives each test of a file the whole app, with its real engine, and a real server over HTTP.
// Import this before the app's own modules, so that its stand-ins are in place when they load.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoRoot } from 'expo-router';
import { act, cleanup, configure, getMockContext, render } from 'expo-router/testing-library';
import { queryClient } from '@/api/query-client';
import { beginSession, reopenSession, restoreSession, signOut, useSession } from '@/lib/session';

const mockRadio = { isConnected: true, listeners: new Set() };

jest.mock('@/lib/socket', () => ({ openSocket: () => () => {}, emitToServer() {} }));
jest.mock('@/lib/ids', () => ({ newId: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockRadio,
  addNetworkStateListener(listener) {
    mockRadio.listeners.add(listener);
    return { remove: () => mockRadio.listeners.delete(listener) };
  },
}));

configure({ asyncUtilTimeout: 15_000 });

let server;

/** Runs a step of `club-process.ts` on the server. */
export async function onServer(step, ...values) {
  server.send({ step, values });
  const [{ result, failure }] = await once(server, 'message');
  if (failure) throw new Error(failure);
  return result;
}

/** The server's `address`, its `admin`, and every request with the text of its reply. */
export const club = { exchanges: [] };

async function fetchByRadio(url, { signal: _expos, ...request }) {
  if (!mockRadio.isConnected) throw new TypeError('Network request failed');
  const reply = await globalThis.nodeFetch(url, request);
  const text = await reply.text();
  club.exchanges.push({ url, request, text });
  return { ok: reply.ok, status: reply.status, json: async () => JSON.parse(text) };
}

export function setAirplaneMode(isOn) {
  mockRadio.isConnected = !isOn;
  act(() => mockRadio.listeners.forEach((listener) => listener(mockRadio)));
}

/** Unlike `renderRouter`, it leaves the clock real, as the server's is. */
export function showApp(url) {
  render(<ExpoRoot context={getMockContext(join(__dirname, '../src/app'))} location={url} />);
}

export async function openAsAdmin(url) {
  const { token, userId, name, email } = club.admin;
  await beginSession(club.address, { kind: 'coach', userId, name, email }, token);
  await useSession.getState().engine.sync();
  showApp(url);
}

/** Keeps nothing but what is in storage. */
export async function restartApp(url) {
  cleanup();
  await useSession.getState().engine.stop();
  await reopenSession();
  showApp(url);
}

beforeAll(() => {
  server = fork(join(__dirname, 'club-process.ts'), { execArgv: ['--import', 'tsx'] });
  return restoreSession();
});

beforeEach(async () => {
  globalThis.fetch = fetchByRadio;
  mockRadio.isConnected = true;
  Object.assign(club, await onServer('open'), { exchanges: [] });
});

afterEach(async () => {
  cleanup();
  await signOut();
  queryClient.clear();
  await AsyncStorage.clear();
  expect(await onServer('close')).toEqual([]);
});

afterAll(() => server.disconnect());
