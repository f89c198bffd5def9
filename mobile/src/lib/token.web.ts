// A browser holds the token in an HttpOnly cookie, which the app never sees.
import type { ClientKind } from '@gainline/shared/people/account';

export const client: ClientKind = 'web';

export const readToken = async (): Promise<string | undefined> => undefined;

export const keepToken = async (): Promise<void> => {};
