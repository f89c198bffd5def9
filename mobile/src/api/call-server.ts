import { problemSchema } from '@gainline/shared/protocol/problem';
import { readToken } from '@/lib/token';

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
  new ApiError('unreadable', 'That reply did not come from a Gainline server. Try again later.');

/** Resolves only with a successful response. */
export async function callServer(server: string, path: string, call: Call = {}): Promise<Response> {
  const { body, method = body === undefined ? 'GET' : 'POST', anonymous } = call;
  const token = anonymous ? undefined : await readToken();
  const aborter = new AbortController();
  const deadline = setTimeout(() => aborter.abort(), DEADLINE_MS);

  const response = await fetch(server + path, {
    method,
    signal: aborter.signal,
    body: JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  })
    .catch(() => {
      throw new ApiError(
        'offline',
        'Offline: the server cannot be reached. Find a signal and try again.',
      );
    })
    .finally(() => clearTimeout(deadline));
  if (response.ok) return response;

  const problem = problemSchema.safeParse(await response.json().catch(() => undefined)).data;
  throw problem ? new ApiError(problem.code, problem.message) : notOurServer();
}
