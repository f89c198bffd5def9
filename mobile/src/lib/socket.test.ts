import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { io } from 'socket.io-client';
import { openSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

/** How often a socket that is still connecting starts over, as the signal comes and goes. */
async function restarts({ atFirst, then }: { atFirst: boolean; then: boolean[] }) {
  const socket = { active: true, on() {}, disconnect: () => socket, connect: jest.fn() };
  io.mockReturnValue(socket);
  getNetworkStateAsync.mockResolvedValue({ isConnected: atFirst });
  openSocket('https://gainline.example.org', { onConnect() {}, onChange() {} });
  await getNetworkStateAsync();
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const isConnected of then) report({ isConnected });
  return socket.connect.mock.calls.length;
}

test('word of a signal that was there all along leaves the handshake alone', async () => {
  expect(await restarts({ atFirst: true, then: [true, true] })).toBe(0);
});

test('a signal that returns starts a handshake at once', async () => {
  expect(await restarts({ atFirst: true, then: [false, true] })).toBe(1);
  expect(await restarts({ atFirst: false, then: [true] })).toBe(1);
});
