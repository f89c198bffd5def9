import type { Connect } from './socket-client';

const AFTER_START_UP_MS = 500;
const RETRY_MS = 5000;

/** Fetches Socket.IO once Home is up. Connecting syncs, so nothing is missed meanwhile. */
export function withSocketClient(connect: Connect): () => void {
  let isWanted = true;
  let close: (() => void) | undefined;

  const load = (): void => {
    import('socket.io-client').then(
      ({ io }) => {
        if (isWanted) close = connect(io);
      },
      () => {
        if (isWanted) setTimeout(load, RETRY_MS);
      },
    );
  };
  setTimeout(load, AFTER_START_UP_MS);

  return () => {
    isWanted = false;
    close?.();
  };
}
