import type { ClientKind } from '@gainline/shared/people/account';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const client: ClientKind = 'phone';

const service = 'gainline';

let lastRead: Promise<unknown> = Promise.resolve();

/** Rejects while the keychain is locked, which is not the same as having no token. */
export async function readToken(): Promise<string | undefined> {
  const reading = getGenericPassword({ service });
  lastRead = reading.catch(() => {});
  const stored = await reading;
  return stored ? stored.password : undefined;
}

export async function keepToken(token: string | undefined): Promise<void> {
  // Android lets a removal overtake a read, so that signing out would go without its token.
  await lastRead;
  // Readable in the background, and never carried to another phone by a backup.
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (token) await setGenericPassword('token', token, { service, accessible });
  else await resetGenericPassword({ service });
}

export const dropToken = (): Promise<void> => keepToken(undefined);
