import { Folder } from '@gainline/sync/folder';
import { z } from 'zod';
import { newId } from './ids';
import { defaultServer } from './server-address';
import { storage } from './storage';

const coachSchema = z.object({
  kind: z.literal('coach'),
  userId: z.string(),
  name: z.string(),
  email: z.string(),
});

const sessionSchema = z.union([coachSchema, z.object({ kind: z.literal('player') })]);
export type Session = z.infer<typeof sessionSchema>;

/** What the device remembers apart from any one user's data. */
const deviceSchema = z.object({
  id: z.string(),
  server: z.string(),
  session: sessionSchema.nullable(),
  /** A coach whose sign-in the server ended. Their cache and outbox wait for them. */
  lapsed: coachSchema.nullable(),
  /** The last coach's account was removed, and this many unsent changes were deleted with it. */
  removed: z.object({ unsent: z.int() }).nullable().default(null),
  /** A browser signed out with no signal still holds its cookie, until the server can be told. */
  signOutOwed: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

const folder = new Folder(storage, 'gainline/');

export async function readDevice(): Promise<Device> {
  const stored = await folder.read('device', deviceSchema);
  return (
    stored ?? {
      id: newId(),
      server: defaultServer,
      session: null,
      lapsed: null,
      removed: null,
      signOutOwed: false,
    }
  );
}

export function writeDevice(device: Device): Promise<void> {
  return folder.write('device', device);
}
