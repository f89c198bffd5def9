import { io } from 'socket.io-client';

/** Opens a socket, and returns a function that closes it. */
export type Connect = (client: typeof io) => () => void;

export function withSocketClient(connect: Connect): () => void {
  return connect(io);
}
