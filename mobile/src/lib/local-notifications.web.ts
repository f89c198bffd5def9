import type { LocalAlert } from '@gainline/shared/notifications/alert-plan';
import { router, type Href } from 'expo-router';
import type { AlertPermission } from './alert-permission';

const permissions = { granted: 'granted', default: 'unasked', denied: 'refused' } as const;

const onShow = new Set<Notification>();
const followers = new Set<(id: string) => void>();

/** A closed tab runs nothing, so a deadline is announced when its record arrives. */
export const canScheduleAlerts = false;

export async function scheduleAlerts(): Promise<void> {}

export async function readAlertPermission(): Promise<AlertPermission> {
  // Safari on an iPhone has no such thing, and Android's browsers refuse to construct one.
  const works = 'Notification' in window && !navigator.userAgent.includes('Android');
  return works ? permissions[Notification.permission] : 'unavailable';
}

export async function askAlertPermission(): Promise<AlertPermission> {
  return permissions[await Notification.requestPermission()];
}

export async function showAlert({ id, title, path }: LocalAlert): Promise<void> {
  if ((await readAlertPermission()) !== 'granted') return;
  // The tag makes one alert of those that several open tabs raise.
  const alert = new Notification('Gainline', { body: title, tag: id });
  onShow.add(alert);
  alert.onclose = () => onShow.delete(alert);
  alert.onclick = () => {
    window.focus();
    alert.close();
    for (const onOpened of followers) onOpened(id);
    router.navigate(path as Href);
  };
}

export async function dismissAlerts(isSpent: (id: string) => boolean): Promise<void> {
  for (const alert of onShow) if (isSpent(alert.tag)) alert.close();
}

export async function clearAlerts(): Promise<void> {
  for (const alert of onShow) alert.close();
}

export function followAlerts(onOpened: (id: string) => void): () => void {
  followers.add(onOpened);
  return () => followers.delete(onOpened);
}
