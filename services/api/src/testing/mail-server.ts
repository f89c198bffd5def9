import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface MailServer {
  SMTP_URL: string;
  /** Long lines are joined again, and `=` is as it was written. */
  inbox: { to: string[]; raw: string }[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback. It accepts no mail until `gate` resolves. */
export async function startMailServer(gate = Promise.resolve()): Promise<MailServer> {
  const inbox: MailServer['inbox'] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, accept) {
      const raw = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      await gate;
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      accept();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
