import { randomUUID } from 'node:crypto';
import { reviewOf } from '@gainline/shared/evaluation/review';
import { submitScores } from '@gainline/shared/evaluation/score-commands';
import { blankSheet, type ScoreSheet } from '@gainline/shared/evaluation/score-sheet';
import { sealEvaluation, type SealChoices } from '@gainline/shared/evaluation/seal-commands';
import type { Mark } from '@gainline/shared/evaluation/sheet-edits';
import { openWindow, type WindowTerms } from '@gainline/shared/evaluation/window-commands';
import type { Command } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { millisecondsInDay } from 'date-fns/constants';
import type { TestClub, TestCoach } from './test-club';

/** Open for a day, with the first of `raters` as lead. */
export function termsFor(club: TestClub, raters: [TestCoach, ...TestCoach[]]): WindowTerms {
  return {
    closesAt: club.services.now() + millisecondsInDay,
    leadCoachId: raters[0].userId,
    raterIds: raters.map(({ userId }) => userId),
  };
}

/** Adds a player and opens a window on them. Returns the window's id. */
export async function openWindowFor(
  club: TestClub,
  playerName: string,
  raters: [TestCoach, ...TestCoach[]],
): Promise<string> {
  const [id, playerId] = [randomUUID(), await club.addPlayer(playerName)];
  await club.run(raters[0], openWindow({ id, playerId, ...termsFor(club, raters) }));
  return id;
}

/** Marks go to the pillars in order, and the last of them to all that are left. */
export function submitting(
  windowId: string,
  marks: Mark[],
  rest: Partial<ScoreSheet> = {},
): Command {
  const pillars = Object.fromEntries(
    defaultPillars.map(({ key }, index) => [key, marks[index] ?? marks.at(-1) ?? 3]),
  );
  return submitScores(windowId, () => ({ ...blankSheet, ...rest, pillars }));
}

/** Seals on whichever submissions the device holds at the tap. */
export function sealingAsSeen(windowId: string, choices?: SealChoices): Command {
  return (context) => {
    const window = context.rows.get('windows', windowId);
    const basedOn = window ? reviewOf(context.rows, window, context.userId).basedOn : [];
    return sealEvaluation({ windowId, basedOn, choices })(context);
  };
}
