import type { Engine } from '@gainline/sync/engine';
import { forgetUser } from '@gainline/sync/user-folders';
import { create } from 'zustand';
import { callServer } from '@/api/call-server';
import { readDevice, writeDevice, type Device, type Session } from './device';
import { openEngine } from './engine';
import { keepInSync } from './keep-in-sync';
import { hearOtherTabs, tellOtherTabs } from './other-tabs';
import { findRemovedCoaches } from './removed-coaches';
import { storage } from './storage';
import { client, dropToken, keepToken } from './token';
import { untilDone } from './until-done';

interface SessionState {
  /** Undefined until it has been read from storage. */
  device?: Device;
  /** Set while a coach is signed in. */
  engine?: Engine;
  /** Set while a coach's sign-in has lapsed, so that they can go on recording a match. */
  lapsedEngine?: Engine;
  /** Why the coach's data could not be opened. */
  failure?: string;
}

export const useSession = create<SessionState>(() => ({}));

const stops: (() => void)[] = [];

function watch(engine: Engine, { server, session }: Device): () => void {
  const stopSyncing = keepInSync(engine, server);
  const unsubscribe = engine.subscribe(() => {
    if (engine.status.connection.state !== 'signedOut' || session?.kind !== 'coach') return;
    unsubscribe();
    void change({ session: null, lapsed: session });
  });
  return () => {
    stopSyncing();
    unsubscribe();
  };
}

async function enter(device: Device): Promise<void> {
  for (const stop of stops.splice(0)) stop();
  const { session, lapsed } = device;
  const before = useSession.getState();
  const open = before.engine ?? before.lapsedEngine;
  // A tap that is being stored as the sign-in lapses must stay on the screen.
  const kept = open && open.userId === lapsed?.userId ? open : undefined;
  if (!kept) void open?.stop();

  const state = { device, engine: undefined, lapsedEngine: undefined, failure: undefined };
  try {
    if (session?.kind === 'coach') {
      const engine = await openEngine(device, session.userId);
      stops.push(watch(engine, device));
      useSession.setState({ ...state, engine });
    } else {
      const lapsedEngine = lapsed ? (kept ?? (await openEngine(device, lapsed.userId))) : undefined;
      useSession.setState({ ...state, lapsedEngine });
    }
  } catch (error) {
    useSession.setState({ ...state, failure: (error as Error).message });
  }
  stops.push(untilDone(device.signOutOwed ? sendOwedSignOut : forgetRemovedCoaches));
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

function restore(): Promise<void> {
  hearOtherTabs('session', () => void reopenSession());
  return reopenSession();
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
  // Someone else signing in signs the lapsed coach out.
  const { lapsedEngine } = useSession.getState();
  const isBack = session.kind === 'coach' && session.userId === lapsedEngine?.userId;
  if (!isBack) await lapsedEngine?.signOut();
  await change({ server, session, lapsed: null, removed: null, signOutOwed: false });
}

/** Clears the cache and keeps the outbox, which is sent when the same coach signs in again. */
export async function signOut(): Promise<void> {
  const { server } = await currentDevice();
  await useSession.getState().engine?.signOut();
  // A phone's token is gone for good once dropped, so one try is enough.
  if (client === 'phone') tellOfSignOut(server).catch(() => {});
  await dropToken();
  await change({ session: null, lapsed: null, signOutOwed: client === 'web' });
}

function tellOfSignOut(server: string): Promise<unknown> {
  return callServer(server, '/api/sign-out', { method: 'POST' });
}

async function sendOwedSignOut(): Promise<void> {
  await tellOfSignOut((await currentDevice()).server);
  const device = await currentDevice();
  if (device.signOutOwed && !device.session) await change({ signOutOwed: false });
}

/** A removed account never comes back, so its unsent work could never be sent, and goes too. */
export async function forgetRemovedCoaches(): Promise<void> {
  const device = await currentDevice();
  for (const userId of await findRemovedCoaches(device)) {
    const { lapsedEngine } = useSession.getState();
    if (lapsedEngine?.userId === userId) await lapsedEngine.stop();
    const unsent = await forgetUser(storage, device.server, userId);
    const { lapsed } = await currentDevice();
    if (lapsed?.userId === userId) await change({ lapsed: null, removed: { unsent } });
  }
}
