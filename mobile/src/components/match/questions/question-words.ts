import type { Question } from '@gainline/shared/match/questions';
import { periodName, tapName } from '@gainline/shared/match/wording';
import type { MatchDay } from '@/hooks/match/use-match-day';

export function questionTitle({ state }: MatchDay, question: Question): string {
  const { periods } = state.format;
  switch (question.kind) {
    case 'samePlay':
      return `Same ${tapName(question.doubt.later.action).toLowerCase()}?`;
    case 'periodStarted': {
      const name = periodName(state.clock.period + 1, periods);
      return state.status === 'finished' ? `Was the ${name} played?` : `Has the ${name} started?`;
    }
    case 'periodEnded':
      return `When did the ${periodName(question.period, periods)} end?`;
  }
}
