import type { Engine } from '@gainline/sync/engine';
import { create } from 'zustand';
import { callServer } from '@/api/call-server';
import { readDevice, writeDevice, type Device, type Session } from './device';
import { openEngine } from './engine';
import { keepInSync } from './keep-in-sync';
import { hearOtherTabs, tellOtherTabs } from './other-tabs';
import { client, keepToken } from './token';

interface SessionState {
  /** Undefined until it has been read from storage. */
  device?: Device;
  /** Set while a coach is signed in. */
  engine?: Engine;
  /** Why the coach's data could not be opened. */
  failure?: string;
}

export const useSession = create<SessionState>(() => ({}));

let stopWatching = (): void => {};

function watch(engine: Engine, device: Device): void {
  const stopSyncing = keepInSync(engine, device.server);
  const unsubscribe = engine.subscribe(() => {
    if (engine.status.connection.state !== 'signedOut') return;
    unsubscribe();
    const lapsed = device.session?.kind === 'coach' ? device.session : null;
    void change({ session: null, lapsed });
  });
  stopWatching = () => {
    stopSyncing();
    unsubscribe();
    void engine.stop();
  };
}

async function enter(device: Device): Promise<void> {
  stopWatching();
  stopWatching = () => {};
  try {
    const { session } = device;
    const engine = session?.kind === 'coach' ? await openEngine(device, session.userId) : undefined;
    if (engine) watch(engine, device);
    useSession.setState({ device, engine, failure: undefined });
  } catch (error) {
    useSession.setState({ device, engine: undefined, failure: (error as Error).message });
  }
}

async function change(changes: Partial<Device>): Promise<void> {
  const device = { ...(await currentDevice()), ...changes };
  await writeDevice(device);
  await enter(device);
  tellOtherTabs('session');
}

let restored: Promise<void> | undefined;

/** Opens the cached session, with no need of a signal. Later calls share the first one's work. */
export function restoreSession(): Promise<void> {
  return (restored ??= restore());
}

export async function reopenSession(): Promise<void> {
  await enter(await readDevice());
}

async function restore(): Promise<void> {
  hearOtherTabs('session', () => void reopenSession());
  const device = await readDevice();
  await enter(device);
  if (device.signOutOwed) void tellServerOfSignOut(device.server);
}

export async function currentDevice(): Promise<Device> {
  return useSession.getState().device ?? readDevice();
}

export async function beginSession(
  server: string,
  session: Session,
  token: string | undefined,
): Promise<void> {
  await keepToken(token);
  await change({ server, session, lapsed: null, signOutOwed: false });
}

/** Clears the cache and keeps the outbox, which is sent when the same coach signs in again. */
export async function signOut(): Promise<void> {
  const { server } = await currentDevice();
  await useSession.getState().engine?.signOut();
  await change({ session: null, lapsed: null, signOutOwed: client === 'web' });
  void tellServerOfSignOut(server);
  await keepToken(undefined);
}

/** For a coach who turns out to have been removed from their program. */
export async function forgetLapsedCoach(email: string): Promise<void> {
  const device = await currentDevice();
  if (device.lapsed?.email !== email) return;
  await (await openEngine(device, device.lapsed.userId)).signOut();
  await change({ lapsed: null });
}

async function tellServerOfSignOut(server: string): Promise<void> {
  try {
    await callServer(server, '/api/sign-out', { method: 'POST' });
    const device = await currentDevice();
    if (device.signOutOwed && !device.session) await change({ signOutOwed: false });
  } catch {
    // It stays owed, and is tried again at the next start.
  }
}
