import { createHmac, timingSafeEqual } from 'node:crypto';
import type { TableName } from '@gainline/shared/protocol/rows';
import { stringify } from 'safe-stable-stringify';
import type { LedgerState } from '../ledger/ledger-state';

/** 72 bits. Every row carries one, and a forger can only guess by asking the server. */
const LENGTH = 12;

type Signer = Pick<LedgerState, 'signingKey'>;

export function sign({ signingKey }: Signer, text: string): string {
  if (!signingKey) throw new Error('This program has no signing key yet.');
  return createHmac('sha256', signingKey).update(text).digest('base64url').slice(0, LENGTH);
}

export function isSigned(signer: Signer, text: string, signature: unknown): boolean {
  const [given, right] = [Buffer.from(String(signature)), Buffer.from(sign(signer, text))];
  return given.length === right.length && timingSafeEqual(given, right);
}

export function signatureOf(signer: Signer, table: TableName, row: object): string {
  return sign(signer, table + stringify(row));
}

/** Whether the server once held this very row, and sent it to a device. */
export function wasHeld(signer: Signer, table: TableName, copy: Record<string, unknown>): boolean {
  const { signature, ...row } = copy;
  return isSigned(signer, table + stringify(row), signature);
}
