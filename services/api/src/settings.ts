import { resolve } from 'node:path';
import { z } from 'zod';

const wholeNumber = (max: number, advice: string) =>
  z.coerce.number(advice).int(advice).min(0, advice).max(max, advice);

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Give an address like ${example}`, abort: true });

const hasNoPath = (url: string): boolean => new URL(url).pathname === '/';

const environmentSchema = z.object({
  PORT: wholeNumber(65_535, 'Give a port from 0 to 65535.').default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://rugby.example.org')
    .refine(hasNoPath, 'Gainline needs a host name of its own, with no path.')
    .optional(),
  GAINLINE_DATA: z.string().optional(),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/gainline').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().default('Gainline <gainline@localhost>'),
  TRUST_PROXY: wholeNumber(10, 'Give the number of proxies in front, such as 1.').default(0),
});

export interface Settings {
  port: number;
  host: string;
  /** Where people reach the server, with no trailing slash. */
  publicUrl: string;
  dataFolder: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  proxyHops: number;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join()} is wrong. ${message}`);
    throw new Error(faults.join('\n'));
  }
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : `http://localhost:${env.PORT}`,
    dataFolder: resolve(env.GAINLINE_DATA ?? 'data'),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    proxyHops: env.TRUST_PROXY,
  };
}
