import { coachId, newId, serve, signInWith, teamId } from '../../testing/signed-in';
import { notificationId } from '@gainline/shared/notifications/message';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { NotificationSettings } from '@/components/notifications/notification-settings';
import { CoachNotifier } from '@/components/notifications/notifier';
import { EngineContext } from '@/hooks/store/use-engine';
import { startBackgroundPull } from './background-pull';
import { MUTED_NOTE, refreshAlerts, startAlerts } from './push';
import { reopenSession, signOut, useSession } from './session';

jest.mock('expo-linking', () => ({ createURL: (path) => `gainline:/${path}`, openURL: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

const { centre } = jest.requireMock('expo-notifications');
const HOUR = 3_600_000;
const [playerId, windowId] = [newId(), newId()];

const record = (fields) => ({
  id: newId(),
  recipientId: coachId,
  kind: 'take',
  refId: windowId,
  title: 'Noor added a take',
  aboutPlayerId: playerId,
  read: false,
  createdAt: Date.now(),
  ...fields,
});

const training = (start) => ({
  ...{ id: newId(), teamId, type: 'training', title: 'Training', location: null, cancelled: false },
  ...{ start, end: start + HOUR, updatedAt: 1, updatedBy: coachId },
});

function reminderOf({ id, start }) {
  const fields = { kind: 'sessionStarting', refId: id, title: 'Training starts within the hour' };
  const key = `${id}/${start}`;
  return record({ ...fields, id: notificationId({ ...fields, recipientId: coachId, key }) });
}

const shown = () => centre.shown.map(({ content }) => content.body);
const engine = () => useSession.getState().engine;

async function start(rows = {}) {
  await signInWith(rows);
  await refreshAlerts();
}

async function arrive(rows) {
  serve(rows);
  await engine().sync();
  await refreshAlerts();
}

const passTime = (ms) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
const show = (element) => render(<EngineContext value={engine()}>{element}</EngineContext>);

startAlerts();
startBackgroundPull();

beforeEach(() => {
  centre.reset();
  centre.permission = { granted: true };
});

afterEach(async () => {
  Date.now.mockRestore?.();
  await act(async () => {
    await engine()?.notes.set(MUTED_NOTE, undefined);
    await signOut();
    await refreshAlerts();
  });
});

test('a record that arrives is shown unprompted and once, and a first sync’s backlog never', async () => {
  await start({ notifications: [record({ title: 'Old news' })] });
  const notifications = [record()];
  serve({ notifications });
  await engine().sync();
  await waitFor(() => expect(shown()).toEqual(['Noor added a take']), { timeout: 10_000 });

  await reopenSession();
  await arrive({ notifications });
  expect(shown()).toEqual(['Noor added a take']);
});

test('a deadline is scheduled, and follows its event when that moves or is cancelled', async () => {
  const event = training(Date.now() + 5 * HOUR);
  const hoursBeforeStart = () =>
    [...centre.scheduled.values()].map(({ trigger }) => (event.start - trigger.date) / HOUR);

  await start({ events: [event] });
  expect(hoursBeforeStart()).toEqual([expect.closeTo(1)]);
  await arrive({ events: [{ ...event, start: event.start - HOUR }] });
  expect(hoursBeforeStart()).toEqual([expect.closeTo(2)]);
  await arrive({ events: [{ ...event, cancelled: true }] });
  expect(hoursBeforeStart()).toEqual([]);
});

test('the server’s record does not double an alert that was scheduled on the phone', async () => {
  const known = training(Date.now() + 2 * HOUR);
  await start({ events: [known] });
  passTime(1.5 * HOUR);
  centre.fireAlarms();
  const added = training(known.start);
  const notifications = [reminderOf(known), reminderOf(added)];
  await arrive({ events: [added], notifications });
  expect(centre.shown).toMatchObject(notifications.map(({ id }) => ({ identifier: id })));
});

test('a reminder leaves the lock screen when its session is cancelled', async () => {
  const event = training(Date.now() + 2 * HOUR);
  await start({ events: [event] });
  passTime(1.5 * HOUR);
  centre.fireAlarms();
  await arrive({ notifications: [record()] });
  expect(shown()).toEqual(['Training starts within the hour', 'Noor added a take']);
  await arrive({ events: [{ ...event, cancelled: true }] });
  expect(shown()).toEqual(['Noor added a take']);
});

test('an open app alerts by itself, and once, when an alarm is running late', async () => {
  const event = training(Date.now() + HOUR + 2000);
  await start({ events: [event] });
  expect([centre.shown.length, centre.scheduled.size]).toEqual([0, 1]);
  await waitFor(() => expect(centre.shown).toHaveLength(1), { timeout: 10_000 });

  await arrive({ notifications: [reminderOf(event)] });
  expect([centre.shown.length, centre.scheduled.size]).toEqual([1, 0]);
});

test('a late alarm is dropped once its session has begun or its record has been read', async () => {
  const [begun, read] = [training(Date.now() + 2 * HOUR), training(Date.now() + 3 * HOUR)];
  await start({ events: [begun, read] });
  passTime(2.5 * HOUR);
  await arrive({ notifications: [{ ...reminderOf(read), read: true }] });
  expect([centre.shown.length, centre.scheduled.size]).toEqual([0, 0]);
});

test('a reminder that is pulled after its session began stays in the list alone', async () => {
  await start();
  const begun = training(Date.now() - 1);
  await arrive({ events: [begun], notifications: [reminderOf(begun)] });
  expect(shown()).toEqual([]);
});

test('of a season of sessions, the nearest that iOS can hold are scheduled', async () => {
  const now = Date.now();
  const events = Array.from({ length: 80 }, (_, index) => training(now + (81 - index) * HOUR));
  await start({ events });
  expect([...centre.scheduled.keys()].reverse()).toEqual(
    events.slice(20).map((event) => reminderOf(event).id),
  );
});

test('the background task pulls and alerts, and is withdrawn at sign-out with every alert', async () => {
  await start({ events: [training(Date.now() + 5 * HOUR)] });
  const [[name, task]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  serve({ notifications: [record()] });
  expect(await task()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect([centre.shown.length, centre.scheduled.size]).toEqual([1, 1]);

  BackgroundTask.unregisterTaskAsync.mockClear();
  await signOut();
  await refreshAlerts();
  expect([centre.shown.length, centre.scheduled.size]).toEqual([0, 0]);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test('with permission refused the list still fills, and Settings offers the way back', async () => {
  centre.permission = { granted: false, canAskAgain: false };
  await start();
  await arrive({ notifications: [record()], events: [training(Date.now() + 5 * HOUR)] });
  expect(engine().rows.all('notifications')).toHaveLength(1);
  expect([centre.shown.length, centre.scheduled.size]).toEqual([0, 0]);
  show(<NotificationSettings />);
  await screen.findByRole('button', { name: 'Open settings' });
});

test('permission is asked only on a tap, and a topic turned off falls silent', async () => {
  centre.reset();
  await start({ events: [training(Date.now() + 5 * HOUR)] });
  show(<NotificationSettings />);
  const turnOn = await screen.findByRole('button', { name: 'Turn on alerts' });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(turnOn);
  await waitFor(() => expect(centre.scheduled.size).toBe(1), { timeout: 10_000 });

  fireEvent.press(screen.getByRole('switch', { name: /Matches and sessions/ }));
  const muted = record({ kind: 'eventReplaced', title: 'Replaced' });
  await act(() => arrive({ notifications: [muted, record()] }));
  expect([shown(), centre.scheduled.size]).toEqual([['Noor added a take'], 0]);
});

test('an alert that launched the app opens its target once, and is marked read', async () => {
  await start();
  await arrive({ notifications: [record()] });
  centre.tap(centre.shown[0]);
  show(<CoachNotifier />).unmount();
  show(<CoachNotifier />);
  expect(Linking.openURL.mock.calls).toEqual([[`gainline://evaluation/${windowId}`]]);
  await waitFor(() => expect(engine().rows.all('notifications')).toMatchObject([{ read: true }]));
});

test("an erased player's alert leaves the lock screen, however long it has been there", async () => {
  await start();
  const aboutNoor = record();
  await arrive({ notifications: [aboutNoor] });
  passTime(100 * HOUR);
  await arrive({});
  expect(shown()).toEqual(['Noor added a take']);

  serve({}, { removed: [{ table: 'notifications', id: aboutNoor.id }] });
  await engine().sync();
  await refreshAlerts();
  expect(shown()).toEqual([]);
});
