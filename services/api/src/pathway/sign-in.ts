import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@gainline/shared/pathway/player-sign-in';
import { countAttempt } from '../accounts/attempts';
import { hashPassword, matchesPassword } from '../accounts/passwords';
import type { SignIn } from '../accounts/sign-ins';
import { hashOf, newToken } from '../accounts/tokens';
import { Problem } from '../http/problem';
import { Workspace } from '../ledger/workspace';
import { sendMail } from '../mail/mailer';
import type { Services } from '../services';
import { sharedPlayer } from './sharing';
import { spendTry } from './tries';

const CODE_MS = CODE_MINUTES * 60_000;
const CODES_IN_WINDOW = 5;
const CODE_WINDOW_MS = 15 * 60_000;

/** Every address gets a code, so nothing on the request's path depends on who is on file. */
export async function issueCode(services: Services, email: string): Promise<string> {
  if ((await countAttempt(services, `code/${email}`, CODE_WINDOW_MS)) > CODES_IN_WINDOW) {
    throw new Problem(429, 'tooManyCodes', 'Too many codes. Wait 15 minutes and ask again.');
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // A fast hash of six digits could be reversed at once.
  const codeHash = await hashPassword(code);
  const fresh = { codeHash, ticketHash: null, expiresAt: services.now() + CODE_MS };
  await services.db
    .insertInto('playerCodes')
    .values({ keyHash: hashOf(email), ...fresh })
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet(fresh))
    .execute();
  return code;
}

/** The shared adults, in any program, who have this address on file. */
async function playersAt({ db, now }: Services, email: string, dob?: string): Promise<SignIn[]> {
  const onFile = db.selectFrom('players').select(['programId', 'id']).where('email', '=', email);
  const found: SignIn[] = [];
  for (const { programId, id } of await (dob ? onFile.where('dob', '=', dob) : onFile).execute()) {
    if (await new Workspace(db, programId).read((rows) => sharedPlayer(rows, id, now()))) {
      found.push({ programId, subjectId: id, kind: 'player' });
    }
  }
  return found;
}

/** The mail names nobody, since a household may share the address. */
export async function mailCode(services: Services, email: string, code: string): Promise<void> {
  if ((await playersAt(services, email)).length === 0) return;
  await sendMail(services.settings, {
    to: email,
    subject: 'Your Gainline sign-in code',
    text: [
      `Your code is ${code}`,
      '',
      `It works once, for ${CODE_MINUTES} minutes. Give it to nobody.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n'),
  });
}

/** Uses the code up, and gives the ticket for the last step. */
export function checkCode(services: Services, email: string, code: string): Promise<string> {
  const { db, now } = services;
  const keyHash = hashOf(email);
  return spendTry(services, email, async () => {
    const issued = await db
      .selectFrom('playerCodes')
      .select('codeHash')
      .where('keyHash', '=', keyHash)
      .where('expiresAt', '>', now())
      .executeTakeFirst();
    if (!(await matchesPassword(issued?.codeHash, code)) || !issued) return undefined;

    const ticket = newToken();
    const claimed = await db
      .updateTable('playerCodes')
      .set({ codeHash: null, ticketHash: hashOf(ticket), expiresAt: now() + CODE_MS })
      .where('keyHash', '=', keyHash)
      .where('codeHash', '=', issued.codeHash)
      .returning('keyHash')
      .executeTakeFirst();
    return claimed && ticket;
  });
}

interface DobAnswer {
  email: string;
  ticket: string;
  dob: string;
}

/** Uses the ticket up, and says who is signing in. A wrong date leaves the ticket for a retry. */
export async function checkDob(services: Services, answer: DobAnswer): Promise<SignIn> {
  const { db, now } = services;
  const { email, dob } = answer;
  const held = { keyHash: hashOf(email), ticketHash: hashOf(answer.ticket) };

  const { player, isAlone } = await spendTry(services, email, async () => {
    const ticket = await db
      .selectFrom('playerCodes')
      .select('keyHash')
      .where((is) => is.and(held))
      .where('expiresAt', '>', now())
      .executeTakeFirst();
    if (!ticket) return undefined;
    const [player, ...others] = await playersAt(services, email, dob);
    if (!player) return undefined;
    const claimed = await db
      .deleteFrom('playerCodes')
      .where((is) => is.and(held))
      .returning('keyHash')
      .executeTakeFirst();
    return claimed && { player, isAlone: others.length === 0 };
  });
  if (isAlone) return player;
  throw new Problem(
    409,
    'notToldApart',
    'Two pathways have this e-mail and date of birth. Ask your coach to put another address on file.',
  );
}
