import type { Reaction } from '../ledger/ledger';

export const notifyCoaches: Reaction = async () => {};
