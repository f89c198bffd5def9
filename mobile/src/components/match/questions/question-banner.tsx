import { openQuestions } from '@gainline/shared/match/questions';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import type { MatchProps } from '../match-route';
import { QuestionSheet } from './question-sheet';
import { questionTitle } from './question-words';

export function QuestionBanner({ day, now }: MatchProps & { now: number }): ReactElement | null {
  const [answering, setAnswering] = useState(false);
  const [question] = openQuestions(day.state, now);
  if (!question) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="hand-left-outline"
        title={questionTitle(day, question)}
        message={`${day.team.name} v ${day.match.opponent}`}
        action={{ label: 'Answer', onPress: () => setAnswering(true) }}
      />
      {answering && <QuestionSheet day={day} onClose={() => setAnswering(false)} />}
    </>
  );
}
