import { z } from 'zod';
import { id, instant } from '../protocol/fields';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

export const notificationSchema = z.object({
  id,
  /** A coach or a player. */
  recipientId: id,
  /** Text, not an enum, so that an app can list a kind that is newer than itself. */
  kind: z.string().max(40),
  refId: id,
  title: z.string().max(2000),
  /** The player whom the title names. Erasing them erases this too. */
  aboutPlayerId: id.nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notifications = {
  row: notificationSchema,
  version: 1,
  references: { aboutPlayerId: { table: 'players', onErase: 'cascade' } },
  scope: { coach: 'recipientId', through: ['aboutPlayerId'] },
  merge: [],
  wording: { noun: 'Notification', describe: () => words(['Notification read']) },
  history: { dateOf: (notification) => notification.createdAt },
  update: rule(z.object({ id, read: z.literal(true) }), ({ read }, _, notification: Notification) =>
    apply({ table: 'notifications', row: { ...notification, read } }),
  ),
} satisfies Table<Notification>;

declare module '../protocol/rows' {
  interface RowTypes {
    notifications: Notification;
  }
}
