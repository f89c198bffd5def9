import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Socket } from 'socket.io-client';
import { withSocketClient } from './socket-client';
import { readToken } from './token';

let current: Socket | undefined;

interface Listeners {
  onConnect(): void;
  onChange(counter: number): void;
}

/** Connects, and reconnects whenever it drops. Returns a function that closes it. */
export function openSocket(server: string, { onConnect, onChange }: Listeners): () => void {
  return withSocketClient((io) => {
    const socket = io(server, {
      forceNew: true,
      transports: ['websocket'],
      reconnectionDelayMax: 30_000,
      // Closing the transport makes it try again later, by when the keychain may be unlocked.
      auth: (send) =>
        readToken().then(
          (token) => send({ token }),
          () => socket.io.engine.close(),
        ),
    });
    socket.on('connect', onConnect);
    // A socket that is turned away does not try again. A request finds out whether the sign-in ended.
    socket.on('connect_error', () => socket.active || onConnect());
    socket.on('disconnect', (reason) => reason === 'io server disconnect' && onConnect());
    socket.on('changed', onChange);
    current = socket;

    // After a while with no signal, its next try may be half a minute away.
    let hadCoverage = true;
    const noteCoverage = ({ isConnected }: NetworkState): void => {
      const isBack = isConnected && !hadCoverage;
      hadCoverage = isConnected !== false;
      if (isBack && socket.active && !socket.connected) socket.disconnect().connect();
    };
    getNetworkStateAsync().then(noteCoverage, () => {});
    const network = addNetworkStateListener(noteCoverage);
    return () => {
      network.remove();
      socket.disconnect();
    };
  });
}

/** Only ever a nudge, so it is dropped where the socket is down. */
export function emitToServer(event: string, payload: unknown): void {
  if (current?.connected) current.emit(event, payload);
}
