import { derivedId } from '../protocol/derived-id';
import type { NotificationKind } from './kinds';
import type { Notification } from './notification';

/** Something to tell one coach or player. */
export interface Message extends Pick<
  Notification,
  'recipientId' | 'refId' | 'title' | 'aboutPlayerId'
> {
  kind: NotificationKind;
  /** Names the occasion. A recipient hears once of each kind and key. */
  key: string;
}

/** The same on the server and the phone, so a record and a scheduled alert are known to be one. */
export function notificationId({ recipientId, kind, key }: Message): string {
  return derivedId('notification', recipientId, kind, key);
}
