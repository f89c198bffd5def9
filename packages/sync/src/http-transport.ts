import { packList } from '@gainline/shared/protocol/packed-list';
import { gzipSync, strToU8 } from 'fflate';
import type { Transport } from './ports';

/** Below this, compressing costs more than it saves. */
const GZIP_FROM_CHARACTERS = 2048;

interface HttpOptions {
  server: string;
  fetch: typeof fetch;
  /** Gives nothing in a browser, whose cookie does the job. A rejection only fails this try. */
  token(): Promise<string | undefined>;
}

export function httpTransport({ server, fetch, token }: HttpOptions): Transport {
  return async (request, signal) => {
    const bearer = await token();
    const json = JSON.stringify({ ...request, groups: packList(request.groups) });
    const large = json.length >= GZIP_FROM_CHARACTERS;
    const response = await fetch(`${server}/api/sync`, {
      method: 'POST',
      signal,
      headers: {
        'content-type': 'application/json',
        ...(large && { 'content-encoding': 'gzip' }),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
      },
      body: large
        ? (gzipSync(strToU8(json), { level: 4, mtime: 0 }) as Uint8Array<ArrayBuffer>)
        : json,
    });
    return { status: response.status, body: await response.json().catch(() => undefined) };
  };
}
