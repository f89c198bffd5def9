import type { ReactElement } from 'react';
import { matchDayOf } from '@/hooks/match/use-match-day';
import { useRows } from '@/hooks/store/use-rows';
import { QuestionBanner } from './question-banner';

const RECENT_MS = 28 * 24 * 3_600_000;
const EARLY_MS = 24 * 3_600_000;

/** What recent matches have left to settle. An older match asks on its own page. */
export function MatchQuestions({ now }: { now: number }): ReactElement {
  const rows = useRows();
  const days = rows
    .all('events')
    .filter(
      ({ type, start }) => type === 'match' && start > now - RECENT_MS && start < now + EARLY_MS,
    )
    .flatMap(({ id }) => matchDayOf(rows, id) ?? []);
  return (
    <>
      {days.map((day) => (
        <QuestionBanner key={day.match.id} day={day} now={now} />
      ))}
    </>
  );
}
