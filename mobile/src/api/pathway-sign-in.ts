import { playerSignedInSchema, ticketSchema } from '@gainline/shared/pathway/player-sign-in';
import { z } from 'zod';
import { forgetAwaitedCode, rememberAwaitedCode } from '@/lib/awaited-code';
import { beginSession } from '@/lib/session';
import { client } from '@/lib/token';
import { callApi } from './client';

/** Who is signing in, and where. */
export interface Applicant {
  server: string;
  email: string;
}

function post<Reply>(
  step: string,
  schema: z.ZodType<Reply>,
  { server, email }: Applicant,
  answers?: object,
): Promise<Reply> {
  const call = { server, anonymous: true, body: { email, ...answers } };
  return callApi(`/api/player/${step}`, schema, call);
}

export async function requestCode(applicant: Applicant): Promise<void> {
  await post('request-code', z.object({}), applicant);
  await rememberAwaitedCode(applicant);
}

export async function verifyCode(applicant: Applicant, code: string): Promise<string> {
  const { ticket } = await post('verify-code', ticketSchema, applicant, { code });
  await forgetAwaitedCode();
  return ticket;
}

export async function verifyDob(applicant: Applicant, ticket: string, dob: string): Promise<void> {
  const answers = { ticket, dob, client };
  const { token } = await post('verify-dob', playerSignedInSchema, applicant, answers);
  await beginSession(applicant.server, { kind: 'player' }, token);
}
