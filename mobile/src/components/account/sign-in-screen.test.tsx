import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PlayerSignInScreen } from '@/components/pathway/player-sign-in-screen';
import { appLinkTo } from '@/lib/server-address';
import { useSession } from '@/lib/session';
import { keepToken } from '@/lib/token';
import { SignInScreen } from './sign-in-screen';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const SERVER = 'https://rugby.example.org';
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const address = () => screen.getByLabelText('Club server');

async function open(server = '', initialUrl = '/sign-in') {
  useSession.setState({ device: { server } });
  renderRouter({ 'sign-in': SignInScreen, 'player-sign-in': PlayerSignInScreen }, { initialUrl });
  await act(async () => {});
}

test.each([
  ['http://rugby.example.org', 'java.net.UnknownServiceException: CLEARTEXT', /only over HTTPS/],
  [SERVER, 'java.net.UnknownHostException: Unable to resolve host', /No server was found at rugby/],
  [SERVER, 'A server with the specified hostname could not be found.', /No server was found/],
  [SERVER, 'javax.net.ssl.SSLHandshakeException: Trust anchor', /not trust the server's cert/],
  [SERVER, 'javax.net.ssl.SSLPeerUnverifiedException: Hostname', /not trust the server's cert/],
  [SERVER, 'The certificate for this server is invalid.', /not trust the server's cert/],
  [SERVER, 'A TLS error caused the secure connection to fail.', /not trust the server's cert/],
  [SERVER, 'Could not connect to the server.', /rugby.example.org is not answering/],
  [SERVER, 'java.net.UnknownHostException: in airplane mode', /Find a signal/],
])('signing in at %s, which fails with "%s", says why', async (server, cause, reason) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: !cause.includes('airplane') });
  globalThis.fetch = () => Promise.reject(new Error(`fetch failed: ${cause}`));
  await open(server);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'jo@example.org');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long enough password');
  press('Sign in');
  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('an invite link fills in the address, for a player too', async () => {
  await open('', appLinkTo(SERVER).replace('gainline:/', ''));
  expect(address()).toHaveDisplayValue(SERVER);
  expect(screen.queryByText(/link changed/)).toBeNull();
  press('Are you a player?');
  await screen.findByText('Send code');
  expect(address()).toHaveDisplayValue(SERVER);
});

test('a link that arrives later and names another server says so', async () => {
  await open(SERVER);
  await act(async () => router.navigate('/sign-in?server=other.example.org'));
  expect(address()).toHaveDisplayValue('https://other.example.org');
  expect(screen.getByText(/link changed your club's address from https:..rugby/)).toBeOnTheScreen();
});

test.each([
  ['a new phone', undefined, false, false],
  ['a phone whose store is there', 'token', true, false],
  ['a phone with a sign-in and no store', 'token', false, true],
])('%s is told whether its data was erased', async (_, token, hasStore, isTold) => {
  await AsyncStorage.clear();
  if (hasStore) await AsyncStorage.setItem('gainline/device', '{}');
  await keepToken(token);
  await open();
  expect(screen.queryAllByText(/saved data was erased/)).toHaveLength(Number(isTold));
});
