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

async function post(
  { id, title, path }: LocalAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await openChannel();
  // The words go in the body, since a title is cut off after one line.
  const content = { body: title, sound: true, data: { url: Linking.createURL(path) } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

/** Does nothing without permission. */
export async function showAlert(alert: LocalAlert): Promise<void> {
  if ((await readAlertPermission()) === 'granted') await post(alert, { channelId });
}

/** Makes these the only alerts that are waiting to fire. Times are by the device's clock. */
export async function scheduleAlerts(alerts: readonly TimedAlert[]): Promise<void> {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  const wanted = new Set(alerts.map(({ id }) => id));
  for (const { identifier } of waiting) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Posting again under one id replaces the alert, and brings back any that Android dropped
  // when the app was force-stopped.
  for (const alert of alerts) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await post(alert, { type, date: alert.at, channelId });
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
