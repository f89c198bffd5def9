import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Nodemailer would wait ten minutes for a silent mail server, which is as long as a code lasts. */
const timeouts = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

export function mailFolder({ dataFolder }: Settings): string {
  return join(dataFolder, 'mail');
}

/** Sends through the club's SMTP server or, with none set, writes to a private folder. */
export async function sendMail(settings: Settings, mail: Mail): Promise<void> {
  const message = { ...mail, from: settings.mailFrom };
  if (settings.smtpUrl) {
    await createTransport({ url: settings.smtpUrl, ...timeouts }).sendMail(message);
    return;
  }
  const written = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  const folder = mailFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}.eml`;
  await writeFile(join(folder, name), written.message, { mode: 0o600 });
}

const MAIL_KEPT_MS = 3_600_000;

/** A code is of no use after minutes, and its address must not outlive a player's erasure. */
export async function discardOldMail(settings: Settings, now: number): Promise<void> {
  const folder = mailFolder(settings);
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    const file = join(folder, name);
    if ((await stat(file)).mtimeMs < now - MAIL_KEPT_MS) await rm(file, { force: true });
  }
}
