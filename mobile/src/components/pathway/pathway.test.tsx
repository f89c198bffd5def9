import type { Pathway } from '@gainline/shared/pathway/pathway';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as Keychain from 'react-native-keychain';
import { queryClient } from '@/api/query-client';
import { AppFrame } from '@/components/navigation/app-frame';
import { ScreenStack } from '@/components/navigation/screen-stack';
import { AdminScreen } from '@/components/admin/admin-screen';
import { beginSession } from '@/lib/session';
import { PathwayScreen } from './pathway-screen';
import { PlayerGate } from './player-gate';

const mockSocket = { onChange: (): void => {} };
jest.mock('@/lib/socket', () => ({
  openSocket: (_server: string, listeners: object) => {
    Object.assign(mockSocket, listeners);
    return () => {};
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const { centre } = jest.requireMock<{ centre: { shown: object[] } }>('expo-notifications');

const ID = '3f1b2c44-8a51-4f0e-9d67-5c2a7b9e1d03';
const player = { name: 'Noor Haddad', position: null, teamName: 'Seniors', programName: 'RFC' };
const nothing = { standards: [], evaluations: [], schedule: [], matches: [], requests: [] };
const pathway: Pathway = { ...nothing, player, goals: [], tests: [], notifications: [] };

function answerWith(status: number, body: object): void {
  const reply = { ok: status === 200, json: async () => body };
  globalThis.fetch = jest.fn().mockResolvedValue(reply);
}

const routes = {
  _layout: () => (
    <AppFrame>
      <ScreenStack />
    </AppFrame>
  ),
  '(player)/_layout': () => (
    <PlayerGate>
      <ScreenStack />
    </PlayerGate>
  ),
  '(player)/pathway/index': PathwayScreen,
  admin: AdminScreen,
};

beforeEach(async () => {
  answerWith(200, pathway);
  await beginSession('https://club.example.org', { kind: 'player' }, 'secret-token');
});

afterEach(() => queryClient.clear());

test("a player's news shows as one local notification, which goes when sharing ends", async () => {
  await Notifications.requestPermissionsAsync();
  renderRouter(routes, { initialUrl: '/pathway' });
  await screen.findByText('Noor Haddad');

  const title = 'Your coach set you a goal';
  answerWith(200, {
    ...pathway,
    goals: [{ id: ID, text: 'Kick', dueDate: null, status: 'active', proposedBy: 'coach' }],
    notifications: [{ id: ID, kind: 'published', refId: ID, title, read: false, createdAt: 1 }],
  });
  await act(async () => mockSocket.onChange());
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await act(async () => mockSocket.onChange());
  fireEvent.press(screen.getByRole('tab', { name: 'Goals' }));
  expect(centre.shown).toMatchObject([
    { content: { body: title, data: { url: expect.stringContaining('/pathway?tab=goals') } } },
  ]);

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toMatch(/Noor|Kick|secret-token/);
  expect(await Keychain.getGenericPassword({ service: 'gainline' })).toMatchObject({
    password: 'secret-token',
  });

  answerWith(403, { code: 'notShared', message: 'Not shared' });
  await act(async () => mockSocket.onChange());
  await screen.findByText('Not shared');
  expect(screen.queryByText('Noor Haddad')).toBeNull();
  expect(centre.shown).toEqual([]);
});

test('on a phone, the admin page says where to find it', async () => {
  renderRouter(routes, { initialUrl: '/admin' });
  expect(await screen.findByText(/Open https:\/\/club.example.org\/admin/)).toBeTruthy();
  expect(globalThis.fetch).not.toHaveBeenCalled();
});
