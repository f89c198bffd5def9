import { randomUUID } from 'node:crypto';
import { openClub } from '@gainline/api/testing/open-club';
import type { TestClub } from '@gainline/api/testing/test-club';
import { editDraft, submitScores } from '@gainline/shared/evaluation/score-commands';
import { blankSheet, type ScoreSheet } from '@gainline/shared/evaluation/score-sheet';
import { sealEvaluations } from '@gainline/shared/evaluation/seal-commands';
import { staffScoreId, type StaffScore } from '@gainline/shared/evaluation/staff-score';
import { openWindow } from '@gainline/shared/evaluation/window-commands';
import type { Command } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { MINUTE } from './match-day';
import { TestPhone } from './test-phone';

function sheetOf(band: number): ScoreSheet {
  const pillars = Object.fromEntries(defaultPillars.map(({ key }) => [key, band]));
  return { ...blankSheet, pillars, comment: `A ${band} all round` };
}

export const draft = (id: string, band: number): Command => editDraft(id, () => sheetOf(band));
export const submit = (id: string, band: number): Command => submitScores(id, () => sheetOf(band));

/** Seals each window on the submissions that this phone shows. */
export function seal(...windowIds: string[]): Command {
  return (context) => {
    const basisOf = (id: string): string[] =>
      context.rows
        .where('staffScores', 'windowId', id)
        .flatMap(({ submission }) => submission?.id ?? []);
    const orders = windowIds.map((windowId) => ({ windowId, basedOn: basisOf(windowId) }));
    return sealEvaluations(orders)(context);
  };
}

export function storedScore(phone: TestPhone, windowId: string): Promise<StaffScore | undefined> {
  const id = staffScoreId(windowId, phone.coach.userId);
  return phone.club.read((rows) => rows.get('staffScores', id));
}

interface ScoringDay {
  club: TestClub;
  lead: TestPhone;
  jo: TestPhone;
  ids: string[];
  /** The first of them. */
  id: string;
}

/** Windows that close in an hour, led by Alex and scored by Alex and Jo. */
export async function scoringDay(windows = 1): Promise<ScoringDay> {
  const club = await openClub();
  const rater = await club.addCoach('Jo Marsh');
  const leadCoachId = club.admin.userId;
  const raterIds = [leadCoachId, rater.userId];
  const terms = { leadCoachId, raterIds, closesAt: club.clock.time + 60 * MINUTE };
  const ids = Array.from({ length: windows }, () => randomUUID());
  for (const [index, id] of ids.entries()) {
    const playerId = await club.addPlayer(`Player ${index}`);
    await club.run(club.admin, openWindow({ ...terms, id, playerId }));
  }
  const [lead, jo] = [await TestPhone.of(club, club.admin), await TestPhone.of(club, rater)];
  return { club, lead, jo, ids, id: ids[0] ?? '' };
}
