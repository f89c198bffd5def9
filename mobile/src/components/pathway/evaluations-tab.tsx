import type { Pathway } from '@gainline/shared/pathway/pathway';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { dateInFull } from '@/components/progress/dates';
import { PublishedEvaluation } from './published-evaluation';

const requestNews = {
  pending: 'Your coach has yet to answer.',
  scheduled: 'Your coach has started one. It appears here once it is published.',
  declined: 'Your coach has declined for now.',
};

export function EvaluationsTab({ pathway }: { pathway: Pathway }): ReactElement {
  const [latest, ...earlier] = pathway.evaluations;
  const [request] = pathway.requests;
  const isNews =
    request && (request.status === 'pending' || request.createdAt > (latest?.sealedAt ?? 0));
  return (
    <>
      {isNews && (
        <Banner
          message={`You asked for an evaluation on ${dateInFull(request.createdAt)}. ${requestNews[request.status]}`}
        />
      )}
      {latest ? (
        <PublishedEvaluation pathway={pathway} evaluation={latest} />
      ) : (
        <EmptyState
          icon="clipboard-outline"
          title="No evaluations yet"
          message="When your coach publishes one, it appears here."
        />
      )}
      {earlier.length > 0 && (
        <Card title="Earlier evaluations">
          <Rows>
            {earlier.map(({ id, closedAt, summary }) => (
              <Row
                key={id}
                title={dateInFull(closedAt)}
                caption={summary.length > 90 ? `${summary.slice(0, 90).trimEnd()}…` : summary}
                onPress={() => router.push(`/pathway/evaluation/${id}`)}
              />
            ))}
          </Rows>
        </Card>
      )}
    </>
  );
}
