import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export interface TestSocket {
  socket: Socket;
  /** Each event so far, as its name and then its arguments. */
  heard: unknown[][];
  admitted: boolean;
}

/** Resolves once the server has let the socket in or turned it away. It closes with the test. */
export async function openSocket(url: string, auth: object): Promise<TestSocket> {
  const socket = io(url, { auth, transports: ['websocket'], forceNew: true, reconnection: false });
  onTestFinished(() => void socket.close());
  const heard: unknown[][] = [];
  socket.onAny((...event) => heard.push(event));
  const admitted = await new Promise<boolean>((resolve) => {
    socket.once('connect', () => resolve(true)).once('connect_error', () => resolve(false));
  });
  return { socket, heard, admitted };
}
