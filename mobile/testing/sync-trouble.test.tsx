import { signInWith } from './signed-in';
import { join } from 'node:path';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { restoreSession } from '@/lib/session';

const diskFull = { code: 'diskFull', message: "The server's disk is full." };

test('a sync that fails with a signal is not called offline, and Settings says why', async () => {
  await restoreSession();
  const engine = await signInWith({});
  renderRouter(join(__dirname, '../src/app'));
  const syncThrough = (fetch) => act(() => ((globalThis.fetch = fetch), engine.sync()));

  await syncThrough(() => Promise.reject(new Error('java.net.UnknownHostException')));
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();

  await syncThrough(() => Promise.reject(new Error('javax.net.ssl.SSLHandshakeException')));
  expect(screen.queryByText(/^Offline/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Why?' }));
  expect(await screen.findByText(/not trust the server's certificate/)).toBeOnTheScreen();

  await syncThrough(async () => ({ status: 503, json: async () => diskFull }));
  expect(screen.getByText(/disk is full/)).toBeOnTheScreen();
});
