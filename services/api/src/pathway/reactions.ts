import type { Reaction } from '../ledger/ledger';

export const reactForPlayers: Reaction = async () => {};
