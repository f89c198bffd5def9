import { expect, test, vi } from 'vitest';
import { PASSWORD } from '../testing/api-client';
import { openClub } from '../testing/open-club';
import { setPasswordHash } from './credentials';
import { hashPassword, matchesPassword } from './passwords';

vi.mock('./passwords', { spy: true });

test.for(['sign-in', 'change-password'])(
  'a %s with a leaked password fails if an admin resets it during the check',
  async (path) => {
    const club = await openClub();
    const jo = await club.addCoach('Jo Marsh');
    await setPasswordHash(club.services.db, jo, await hashPassword(PASSWORD));
    const { token, email, userId } = await club.signIn(jo);
    vi.mocked(matchesPassword).mockImplementationOnce(async (...given) => {
      await club.call('POST', `/api/admin/accounts/${userId}/reset-password`, club.admin.token);
      return matchesPassword(...given);
    });

    const body = { email, current: PASSWORD, password: PASSWORD, client: 'phone' };
    const reply = await club.call('POST', `/api/${path}`, token, body);

    expect(reply).toMatchObject({ status: 401, body: { code: 'wrongCredentials' } });
    expect((await club.call('POST', '/api/sign-in', undefined, body)).status).toBe(401);
  },
);
