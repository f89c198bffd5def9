import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { PathwayPage } from './pathway-page';
import { PublishedEvaluation } from './published-evaluation';

const header = { title: 'Evaluation' };

export function PublishedEvaluationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PathwayPage header={header}>
      {(pathway, refresh) => {
        const evaluation = pathway.evaluations.find((each) => each.id === id);
        return (
          <Screen {...header} onRefresh={refresh}>
            {evaluation ? (
              <PublishedEvaluation pathway={pathway} evaluation={evaluation} />
            ) : (
              <EmptyState
                icon="clipboard-outline"
                title="Not found"
                message="Go back to see the evaluations that your coach has published."
              />
            )}
          </Screen>
        );
      }}
    </PathwayPage>
  );
}
