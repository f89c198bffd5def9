import { setTimeout } from 'node:timers/promises';
import type { IssuedLink } from '@gainline/shared/people/account';
import { sendMail } from '../mail/mailer';
import type { Services } from '../services';
import { findAccount, inProgram } from './credentials';
import { addLink, issueLink } from './one-time-links';

const RECOVERY_MS = 3_600_000;

/** The admin is waiting for the link, and can pass it on by hand. */
const PATIENCE_MS = 10_000;

/** Issues the link that sets a coach's password and, where SMTP is set, mails it to them. */
export async function invite(services: Services, userId: string): Promise<IssuedLink> {
  const link = await issueLink(services, userId);
  if (!services.settings.smtpUrl) return { link, mailed: false };

  const { name, email, programId } = inProgram(await findAccount(services.db, 'userId', userId));
  const program = await services.db
    .selectFrom('programs')
    .select('name')
    .where('programId', '=', programId)
    .executeTakeFirstOrThrow();
  const sending = sendMail(services.settings, {
    to: email,
    subject: `Your Gainline account at ${program.name}`,
    text: [
      `Hello ${name},`,
      `Choose the password of your coach's account at ${program.name}:`,
      link,
      'The link works once, for 7 days. You then sign in with this address.',
    ].join('\n\n'),
  }).then(
    () => true,
    (error: unknown) => {
      services.reportFault(error);
      return false;
    },
  );
  const mailed = await Promise.race([sending, setTimeout(PATIENCE_MS, false, { ref: false })]);
  return { link, mailed };
}

/** Anyone can ask for this, so it ends neither the password nor an earlier link. */
export async function mailRecoveryLink(services: Services, email: string): Promise<void> {
  const account = await findAccount(services.db, 'email', email);
  if (!account || account.removed) return;
  await sendMail(services.settings, {
    to: account.email,
    subject: 'Choose a new Gainline password',
    text: [
      `Hello ${account.name},`,
      'Choose a new password here:',
      await addLink(services, account.userId, RECOVERY_MS),
      'The link works once, for an hour. If you did not ask for it, ignore this e-mail: your password has not changed.',
    ].join('\n\n'),
  });
}
