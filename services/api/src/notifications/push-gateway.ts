import { notificationId, type Message } from '@gainline/shared/notifications/message';
import type { Transaction } from '../ledger/transaction';
import type { Workspace } from '../ledger/workspace';

/** The seam at which a push vendor would go. */
export interface PushGateway {
  /** Takes the address at which a vendor reaches one of the recipient's devices. */
  register(recipientId: string, token: string): Promise<void>;
  /** Passes over any message that was sent before. */
  send(messages: readonly Message[]): Promise<void>;
}

/** The messages that have no record yet, by the id that each would get. */
export function unsent(
  workspace: Workspace,
  messages: readonly Message[],
): Promise<[id: string, message: Message][]> {
  const byId = [...new Map(messages.map((message) => [notificationId(message), message]))];
  return workspace.read((rows) => byId.filter(([id]) => !rows.get('notifications', id)));
}

/** Writes records that commit with their cause. A device that pulls one shows it locally. */
export function localPushGateway(tx: Transaction): PushGateway {
  return {
    // Devices fetch their records with their sign-in, so there is no address to keep.
    register: async () => {},

    async send(messages) {
      for (const [id, message] of await unsent(tx, messages)) {
        const { recipientId, kind, refId, title, aboutPlayerId } = message;
        const content = { recipientId, kind, refId, title, aboutPlayerId };
        tx.put({ table: 'notifications', row: { ...content, id, read: false, createdAt: tx.now } });
      }
    },
  };
}
