import type { EvaluationRequest } from '@gainline/shared/pathway/evaluation-request';
import type { Goal } from '@gainline/shared/pathway/goal';
import {
  answerWithOpenWindow,
  declineRequest,
  setGoalStatus,
} from '@gainline/shared/progress/development-commands';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { dateInBrief } from '@/components/progress/dates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { HStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useUnsealedWindows } from '@/hooks/players/use-unsealed-windows';
import { useRecord } from '@/hooks/store/use-record';

export function RequestCard({
  request,
  today,
}: {
  request: EvaluationRequest;
  today: string;
}): ReactElement {
  const { id, playerId, note, createdAt } = request;
  const record = useRecord();
  const open = useUnsealedWindows(playerId).find(({ status }) => status === 'open');
  const [declining, setDeclining] = useState(false);
  const evaluate = () =>
    open ? record(answerWithOpenWindow(id)) : router.push(`/evaluation/new?playerId=${playerId}`);
  return (
    <Card title="Evaluation request">
      <Text>{note || 'They would like a new evaluation.'}</Text>
      <Text variant="caption">
        {`Asked ${dateInBrief(createdAt, today)}${open ? ' · An evaluation is already open' : ''}`}
      </Text>
      <HStack>
        <Button
          grow
          size="small"
          variant="quiet"
          label="Decline"
          spokenLabel="Decline request"
          onPress={() => setDeclining(true)}
        />
        <Button
          grow
          size="small"
          label={open ? 'Use the open one' : 'New evaluation'}
          onPress={evaluate}
        />
      </HStack>
      <ConfirmSheet
        danger
        visible={declining}
        title="Decline this request?"
        message="The player sees that it was declined, and can ask again."
        confirmLabel="Decline"
        onConfirm={() => record(declineRequest(id))}
        onClose={() => setDeclining(false)}
      />
    </Card>
  );
}

export function ProposalCard({ goal, today }: { goal: Goal; today: string }): ReactElement {
  const record = useRecord();
  const due = goal.dueDate ? ` · Due ${dateInBrief(goal.dueDate, today)}` : '';
  return (
    <Card title="Proposed goal">
      <Text>{goal.text}</Text>
      <Text variant="caption">{`Proposed ${dateInBrief(goal.createdAt, today)}${due}`}</Text>
      <HStack>
        <Button
          grow
          size="small"
          variant="quiet"
          label="Decline"
          spokenLabel={`Decline goal: ${goal.text}`}
          onPress={() => record(setGoalStatus(goal.id, 'declined'))}
        />
        <Button
          grow
          size="small"
          label="Accept"
          spokenLabel={`Accept goal: ${goal.text}`}
          onPress={() => record(setGoalStatus(goal.id, 'active'))}
        />
      </HStack>
    </Card>
  );
}
