import { problemSchema } from '@gainline/shared/protocol/problem';
import { getNetworkStateAsync } from 'expo-network';
import { readToken } from '@/lib/token';
import { explainUnreachable, NO_SIGNAL } from './unreachable';

const DEADLINE_MS = 30_000;

/** The message is fit to show. `code` is the server's, or `offline` where it was not reached. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface Call {
  /** POST where there is a body, and otherwise GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Sent as JSON. */
  body?: unknown;
  /** Leaves the token out, for a server that it may not belong to. */
  anonymous?: boolean;
}

export const notOurServer = (): ApiError =>
  new ApiError(
    'unreadable',
    'That reply did not come from a Gainline server. Check the address, or try again later.',
  );

async function unreachable(server: string, { message }: Error): Promise<never> {
  const { isConnected } = await getNetworkStateAsync();
  throw new ApiError('offline', isConnected ? explainUnreachable(server, message) : NO_SIGNAL);
}

const readJson = (response: Response): Promise<unknown> => response.json().catch(() => undefined);

/** Resolves only for a successful response: with its JSON, or undefined where it has none. */
export function callServer(server: string, path: string, call: Call = {}): Promise<unknown> {
  return withinDeadline((signal) => send(server, path, call, signal).then(readJson));
}

export function fetchFile(server: string, path: string): Promise<Blob> {
  return withinDeadline(async (signal) => (await send(server, path, {}, signal)).blob());
}

/** Aborting is not enough: on Android, reading a body that was cut off never settles. */
function withinDeadline<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const aborter = new AbortController();
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => {
      reject(new ApiError('offline', NO_SIGNAL));
      aborter.abort();
    }, DEADLINE_MS);
    void work(aborter.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(deadline));
  });
}

async function send(
  server: string,
  path: string,
  call: Call,
  signal: AbortSignal,
): Promise<Response> {
  const { body, method = body === undefined ? 'GET' : 'POST', anonymous } = call;
  const token = anonymous ? undefined : await readToken();
  const response = await fetch(server + path, {
    method,
    signal,
    body: JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  }).catch((failure: Error) => unreachable(server, failure));
  if (response.ok) return response;

  const problem = problemSchema.safeParse(await readJson(response)).data;
  throw problem ? new ApiError(problem.code, problem.message) : notOurServer();
}
