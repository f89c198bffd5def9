import { CODE_MINUTES } from '@gainline/shared/pathway/player-sign-in';
import { Folder } from '@gainline/sync/folder';
import { z } from 'zod';
import { storage } from './storage';

// A player leaves the app to fetch their code, and the system may close it meanwhile.

const awaitedSchema = z.object({ server: z.string(), email: z.string(), until: z.number() });
type Applicant = Omit<z.infer<typeof awaitedSchema>, 'until'>;

const folder = new Folder(storage, 'gainline/');
const NAME = 'awaited-code';

// Signing in works without it, so a storage that fails is not the player's concern.
const ignore = (): void => {};

export function rememberAwaitedCode({ server, email }: Applicant): Promise<void> {
  const until = Date.now() + CODE_MINUTES * 60_000;
  return folder.write(NAME, { server, email, until }).catch(ignore);
}

export function forgetAwaitedCode(): Promise<void> {
  return folder.remove([NAME]).catch(ignore);
}

/** Who asked for a code that is still good, and where. */
export async function readAwaitedCode(): Promise<Applicant | undefined> {
  const awaited = await folder.read(NAME, awaitedSchema);
  if (awaited && awaited.until > Date.now()) return awaited;
  if (awaited) await forgetAwaitedCode();
  return undefined;
}
