import { byName } from '../people/player-search';
import type { RowReader } from '../protocol/rows';
import type { Pillar } from '../standard/pillar';
import { standardOf } from '../standard/standard';
import { defaultBands, meanBand } from './band-means';
import type { ScoreSheet } from './score-sheet';
import { coachName } from './staff-names';
import type { SetAsideReason } from './staff-score';
import type { EvaluationWindow } from './window';

/** Staff who are this many bands apart should talk before the seal. */
export const WIDE_GAP = 2;

interface CoachSheet {
  coachId: string;
  name: string;
  sheet: ScoreSheet;
}

export interface PillarReview {
  pillar: Pillar;
  mean: number | null;
  /** Null where nobody observed the pillar, and the lead must choose. */
  defaultBand: number | null;
  /** Bands between the highest and the lowest. */
  gap: number;
}

/** A closed window's scores, as far as this device holds them. */
export interface Review {
  /** The reader's own comes first. */
  counted: (CoachSheet & { late: boolean })[];
  setAside: (CoachSheet & { reason: SetAsideReason })[];
  pillars: PillarReview[];
  basedOn: string[];
  /** Coaches who have submitted, but whose scores are not on this device. */
  awaitedIds: string[];
  unsubmittedIds: string[];
}

export function reviewOf(rows: RowReader, window: EvaluationWindow, userId: string): Review {
  const scores = rows
    .where('staffScores', 'windowId', window.id)
    .map((score) => ({ ...score, name: coachName(rows, score.coachId) }))
    .sort((a, b) => Number(b.coachId === userId) - Number(a.coachId === userId) || byName(a, b));
  const counted = scores.flatMap(({ coachId, name, submission }) =>
    submission ? { coachId, name, sheet: submission.sheet, late: submission.late } : [],
  );
  const sheets = counted.map(({ sheet }) => sheet);
  const pillars = standardOf(rows, window.standardVersion)?.pillars ?? [];
  const defaults = defaultBands(sheets, pillars);

  return {
    counted,
    setAside: scores.flatMap(({ coachId, name, setAside }) =>
      setAside ? { coachId, name, sheet: setAside.sheet, reason: setAside.reason } : [],
    ),
    pillars: pillars.map((pillar) => {
      const bands = sheets
        .map((sheet) => sheet.pillars[pillar.key])
        .filter((mark) => typeof mark === 'number');
      const gap = bands.length > 0 ? Math.max(...bands) - Math.min(...bands) : 0;
      return { pillar, gap, mean: meanBand(bands), defaultBand: defaults[pillar.key] ?? null };
    }),
    basedOn: scores.flatMap(({ submission }) => submission?.id ?? []),
    awaitedIds: window.submittedBy.filter((id) => !counted.some(({ coachId }) => coachId === id)),
    unsubmittedIds: window.raterIds.filter((id) => !window.submittedBy.includes(id)),
  };
}

/** Why the lead should open this one rather than seal it with the rest, if they should. */
export function concernOf(review: Review): string | undefined {
  const { counted, awaitedIds, unsubmittedIds, pillars } = review;
  if (awaitedIds.length > 0) return 'Scores not on this device yet';
  if (counted.length === 0) return 'Nobody submitted a score';
  if (pillars.length === 0) return 'Its Standard is not on this device yet';
  const namesOf = (some: PillarReview[]): string =>
    some.map(({ pillar }) => pillar.name).join(', ');
  const apart = pillars.filter(({ gap }) => gap >= WIDE_GAP);
  if (apart.length > 0) return `Staff differ on ${namesOf(apart)}`;
  const unseen = pillars.filter(({ defaultBand }) => defaultBand === null);
  if (unseen.length > 0) return `Nobody observed ${namesOf(unseen)}`;
  const isAlone = counted.length === 1 && unsubmittedIds.length > 0;
  return isAlone ? `Only ${counted[0]?.name} submitted` : undefined;
}

export const setAsideReasons: Record<SetAsideReason, string> = {
  afterSeal: 'Arrived after the seal',
  afterReveal: 'Sent after the other scores were shown',
  changedAfterClose: 'Changed after the close',
  cancelled: 'Arrived after the evaluation was cancelled',
};
