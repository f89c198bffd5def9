import { daysUntil } from '@gainline/shared/agenda/when';
import type { ScoreProgress } from '@gainline/shared/evaluation/my-score';
import type { Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { displayName } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { PILLAR_COUNT } from '@gainline/shared/standard/pillar';
import { format } from 'date-fns/format';

export const BLIND_PROMISE = 'Only you can see these until it closes';
export const CHANGES_UNSUBMITTED = 'Changes not submitted yet';

export function closingTime(closesAt: number, now: number): string {
  const days = daysUntil(closesAt, now);
  const day = days === 0 ? '' : days === 1 ? "'tomorrow' " : days < 7 ? 'EEE ' : 'd MMM, ';
  return format(closesAt, `${day}HH:mm`);
}

export function playerNames(rows: RowReader, windows: readonly EvaluationWindow[]): string {
  return windows.map(({ playerId }) => displayName(rows, playerId)).join(', ');
}

export function submittedCount({ submittedBy, raterIds }: EvaluationWindow): string {
  return `${submittedBy.length} of ${raterIds.length} submitted`;
}

export function progressInWords({ stage, scored }: ScoreProgress): string {
  return {
    untouched: 'Not started',
    started: `${scored} of ${PILLAR_COUNT} scored`,
    complete: 'Ready to submit',
    submitted: 'Submitted',
    edited: CHANGES_UNSUBMITTED,
  }[stage];
}

export function markInWords(mark: Mark | undefined): string {
  return typeof mark === 'number' ? String(mark) : 'not observed';
}

export function overLimit(text: string, limit: number): string | undefined {
  return text.length > limit ? `Use at most ${limit} characters.` : undefined;
}
