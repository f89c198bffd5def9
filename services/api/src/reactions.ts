import { forgetErased } from './admin/erase-player';
import { saveJournal } from './backup/journal';
import { applyAwaitedEdits, journalLastingEdits } from './backup/lasting-edits';
import { handOverEvaluations } from './evaluation/hand-over';
import { resendRevealedScores, revisitDuplicates } from './evaluation/reveal';
import type { Reaction } from './ledger/ledger';
import { claimSlugs } from './live/live-links';
import { announceEventChanges } from './notifications/event-changes';
import { notifyCoaches } from './notifications/reactions';
import { reactForPlayers } from './pathway/reactions';
import { keepFormerPlayersNames } from './people/former-players';
import { warnOfBreaches } from './welfare/warn-of-breaches';

/** What follows every write, in order. Each sees the changes of those before it. */
export const reactions: Reaction[] = [
  applyAwaitedEdits,
  forgetErased,
  keepFormerPlayersNames,
  handOverEvaluations,
  resendRevealedScores,
  revisitDuplicates,
  claimSlugs,
  notifyCoaches,
  announceEventChanges,
  warnOfBreaches,
  reactForPlayers,
  journalLastingEdits,
  saveJournal,
];
