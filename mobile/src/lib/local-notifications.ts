import type { LocalAlert, TimedAlert } from '@gainline/shared/notifications/alert-plan';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { AlertPermission } from './alert-permission';

const channelId = 'alerts';

export const canScheduleAlerts: boolean = true;

// Without a handler, an alert that comes while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it will ask or show. On iOS this does nothing. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf(status: Notifications.NotificationPermissionsStatus): AlertPermission {
  return status.granted ? 'granted' : status.canAskAgain ? 'unasked' : 'refused';
}

export async function readAlertPermission(): Promise<AlertPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askAlertPermission(): Promise<AlertPermission> {
  await openChannel();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

async function post({ id, title, path }: LocalAlert, at?: number): Promise<void> {
  await openChannel();
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // The words go in the body, since a title is cut off after one line.
    content: { body: title, sound: true, data: { url: Linking.createURL(path) } },
    trigger: at === undefined ? { channelId } : { type, date: at, channelId },
  });
}

/** Does nothing without permission. */
export async function showAlert(alert: LocalAlert): Promise<void> {
  if ((await readAlertPermission()) === 'granted') await post(alert);
}

/** A force stop on Android drops the alarms but still lists them, so each launch posts anew. */
let postedSinceLaunch = false;

/**
 * Makes `alerts` the only ones still to come. Times are by the device's clock. Android can hold an
 * alarm back for an hour, so any of `due` that is still waiting is shown now.
 */
export async function scheduleAlerts(
  alerts: readonly TimedAlert[],
  due: readonly LocalAlert[],
): Promise<void> {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of waiting) {
    if (alerts.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
    const late = due.find(({ id }) => id === identifier);
    if (late) await post(late);
  }
  const titles = new Map(waiting.map(({ identifier, content }) => [identifier, content.body]));
  for (const alert of alerts) {
    if (!postedSinceLaunch || titles.get(alert.id) !== alert.title) await post(alert, alert.at);
  }
  postedSinceLaunch = true;
}

/** Takes the spent alerts off the lock screen and the notification list. */
export async function dismissAlerts(isSpent: (id: string) => boolean): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isSpent(request.identifier))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Takes back what is scheduled and what is on show. */
export async function clearAlerts(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Opens the target of each tapped alert, even one that launched the app. Returns a stop. */
export function followAlerts(onOpened: (id: string) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    onOpened(identifier);
    if (typeof content.data?.url === 'string') void Linking.openURL(content.data.url);
  };
  follow(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  return () => taps.remove();
}
