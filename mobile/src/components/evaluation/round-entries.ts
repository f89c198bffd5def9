import { mayScore, owesScore } from '@gainline/shared/evaluation/may-score';
import { progressOf, scoreOf } from '@gainline/shared/evaluation/my-score';
import { concernOf, reviewOf } from '@gainline/shared/evaluation/review';
import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { dotted } from '@/components/ui/dotted';
import { progressInWords, submittedCount } from './wording';

const sections = [
  'Late, and still counts',
  'Open',
  'Needs a look',
  'Staff agree',
  'Waiting for the seal',
  'Sealed',
  'Published',
  'Cancelled',
] as const;

export interface RoundEntry {
  window: EvaluationWindow;
  section: (typeof sections)[number];
  caption: string;
  warns?: boolean;
  submitted?: boolean;
  basedOn?: string[];
}

function entryFor(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
  now: number,
): RoundEntry {
  const count = submittedCount(window);
  switch (statusAt(window, now)) {
    case 'open': {
      if (!mayScore(rows, window, userId)) return { window, section: 'Open', caption: count };
      const progress = progressOf(rows, window, userId);
      const [warns, submitted] = [progress.stage === 'edited', progress.stage === 'submitted'];
      return { window, section: 'Open', caption: progressInWords(progress), warns, submitted };
    }
    case 'closed': {
      if (owesScore(rows, window, userId, now)) {
        const caption = progressInWords(progressOf(rows, window, userId));
        return { window, section: 'Late, and still counts', caption, warns: true };
      }
      if (window.leadCoachId !== userId) {
        return { window, section: 'Waiting for the seal', caption: count };
      }
      const review = reviewOf(rows, window, userId);
      const concern = concernOf(review);
      if (concern) return { window, section: 'Needs a look', caption: concern, warns: true };
      const late = review.counted.filter((score) => score.late).length;
      const caption = dotted(count, late > 0 && `${late} arrived late`);
      return { window, section: 'Staff agree', caption, basedOn: review.basedOn };
    }
    case 'published':
      return { window, section: 'Published', caption: count };
    case 'sealed':
      return { window, section: 'Sealed', caption: count };
    case 'cancelled': {
      const caption = scoreOf(rows, window.id, userId) ? 'Your scores are kept' : '';
      return { window, section: 'Cancelled', caption };
    }
  }
}

/** A round's players under the heading that says what each is waiting for. */
export function roundEntries(
  rows: RowReader,
  windows: readonly EvaluationWindow[],
  userId: string,
  now: number,
): RoundEntry[] {
  const entries = windows.map((window) => entryFor(rows, window, userId, now));
  return sections.flatMap((name) => entries.filter(({ section }) => section === name));
}
