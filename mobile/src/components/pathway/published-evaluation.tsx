import type { Pathway, PathwayEvaluation } from '@gainline/shared/pathway/pathway';
import { playerLimits } from '@gainline/shared/pathway/player-writes';
import { useState, type ReactElement } from 'react';
import { BandsInWords } from '@/components/progress/bands-in-words';
import { PillarRadar } from '@/components/progress/pillar-radar';
import { NextStepCard } from '@/components/progress/progress-cards';
import { Remark } from '@/components/progress/remark';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { dateInFull } from '@/components/progress/dates';
import { TakeSheet } from './message-sheets';

interface Props {
  pathway: Pathway;
  evaluation: PathwayEvaluation;
}

/** One evaluation as its player reads it, beside the one that was published before it. */
export function PublishedEvaluation({ pathway, evaluation }: Props): ReactElement {
  // An id, so that a take stays with its evaluation if a newer one arrives meanwhile.
  const [writingOn, setWritingOn] = useState<string>();
  const { id, closedAt, standardVersion, finalBands, summary, takes } = evaluation;
  const earlier = pathway.evaluations[pathway.evaluations.indexOf(evaluation) + 1];
  const standard = pathway.standards.find(({ version }) => version === standardVersion);
  const pillars = standard?.pillars ?? [];
  const bands = {
    pillars,
    bands: finalBands,
    earlierBands: earlier?.finalBands,
  };

  return (
    <>
      <Card title="Progress">
        <PillarRadar
          {...bands}
          label={dateInFull(closedAt)}
          earlierLabel={earlier && dateInFull(earlier.closedAt)}
        />
      </Card>
      {summary.trim() ? (
        <Card title="From your coach">
          <Text>{summary}</Text>
        </Card>
      ) : null}
      <NextStepCard seal={evaluation} earlier={earlier} pillars={pillars} />
      <Card title="My take">
        {takes.map((take) => (
          <VStack key={take.id}>
            <Remark by={`You · ${dateInFull(take.createdAt)}`} text={take.text} />
            {take.replies.map(({ id: replyId, coachName, text, createdAt }) => (
              <Remark
                key={replyId}
                isReply
                by={`${coachName} · ${dateInFull(createdAt)}`}
                text={text}
              />
            ))}
          </VStack>
        ))}
        {takes.length === 0 && (
          <Text color="secondary">Do you see it the same way? Your coaches read what you add.</Text>
        )}
        {takes.length < playerLimits.takesOnEvaluation && (
          <Button
            variant="quiet"
            icon="chatbubble-outline"
            label="Add my take"
            onPress={() => setWritingOn(id)}
          />
        )}
      </Card>
      <Card title="Your bands">
        <BandsInWords {...bands} subAttributeMeans={evaluation.subAttributeBands} />
      </Card>
      {writingOn && <TakeSheet evaluationId={writingOn} onClose={() => setWritingOn(undefined)} />}
    </>
  );
}
