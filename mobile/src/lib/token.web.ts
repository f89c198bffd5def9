// A browser holds the token in an HttpOnly cookie, which the app never sees.
import { SIGNED_OUT_COOKIE, type ClientKind } from '@gainline/shared/people/account';
import { secondsInDay } from 'date-fns/constants';

export const client: ClientKind = 'web';

export const readToken = async (): Promise<string | undefined> => undefined;

export const keepToken = async (): Promise<void> => {};

/** Takes effect with no signal, and even if the app is never opened again. */
export async function dropToken(): Promise<void> {
  document.cookie = `${SIGNED_OUT_COOKIE}=1; path=/; max-age=${400 * secondsInDay}; samesite=strict`;
}
