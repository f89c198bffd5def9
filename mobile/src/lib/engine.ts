import { Engine } from '@gainline/sync/engine';
import { httpTransport } from '@gainline/sync/http-transport';
import type { Clock } from '@gainline/sync/ports';
import type { Device } from './device';
import { newId } from './ids';
import { storage } from './storage';
import { readToken } from './token';

const clock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** A coach's engine on this device's storage and network. The session holds the one in use. */
export function openEngine({ id: deviceId, server }: Device, userId: string): Promise<Engine> {
  const transport = httpTransport({ server, token: readToken, fetch: (...call) => fetch(...call) });
  return Engine.open({ server, userId, deviceId, storage, transport, clock, newId });
}
