import { resolve } from 'node:path';
import { z } from 'zod';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  GAINLINE_DATA: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Gainline <gainline@localhost>'),
  TRUST_PROXY: z.coerce.number('Give the number of proxies in front.').int().min(0).default(0),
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
  if (error) throw new Error(`A setting is wrong.\n${z.prettifyError(error)}`);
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
