import { TAKE_LIMIT } from '@gainline/shared/pathway/player-take';
import { newRequestSchema, newTakeSchema } from '@gainline/shared/pathway/player-writes';
import { derivedId } from '@gainline/shared/protocol/derived-id';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAddTake, useAskForEvaluation, useProposeGoal } from '@/api/pathway';
import { GOAL_LIMIT, goalForm } from '@/components/players/goal-form';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm, type Form } from '@/components/ui/use-form';
import { useNow } from '@/hooks/use-now';
import { newId } from '@/lib/ids';

interface Closable {
  onClose: () => void;
}

interface Props<Values, Message> extends Closable {
  title: string;
  form: Form<Values, Message>;
  send: (message: Message & { id: string }) => Promise<unknown>;
  children: ReactNode;
}

/**
 * Sent again after a failure, the same words have the same id and so arrive once. Changed words
 * get another, or a first try that did arrive would swallow them.
 */
function MessageSheet<Values, Message>(props: Props<Values, Message>): ReactElement {
  const { title, form, send, onClose, children } = props;
  const [sheetId] = useState(newId);
  const submit = form.submit(async (message) => {
    await send({ ...message, id: derivedId(sheetId, JSON.stringify(message)) });
    showToast('Sent to your coach', 'success');
    onClose();
  });
  return (
    <FormSheet title={title} saveLabel="Send" form={form} onSave={submit} onClose={onClose}>
      {children}
    </FormSheet>
  );
}

const takeSchema = newTakeSchema.omit({ id: true });

export function TakeSheet({
  evaluationId,
  onClose,
}: Closable & { evaluationId: string }): ReactElement {
  const form = useForm(takeSchema, { evaluationId, text: '' });
  return (
    <MessageSheet title="Add my take" form={form} send={useAddTake()} onClose={onClose}>
      <TextField label="Your take" multiline autoFocus limit={TAKE_LIMIT} {...form.field('text')} />
    </MessageSheet>
  );
}

export function GoalSheet({ onClose }: Closable): ReactElement {
  const form = useForm(goalForm(dayOf(useNow(60_000))), { text: '', dueDate: '' });
  return (
    <MessageSheet title="Propose goal" form={form} send={useProposeGoal()} onClose={onClose}>
      <TextField
        label="Your goal"
        hint="Your coach accepts or declines it."
        multiline
        autoFocus
        limit={GOAL_LIMIT}
        {...form.field('text')}
      />
      <DateField label="Due date (optional)" optional {...form.field('dueDate')} />
    </MessageSheet>
  );
}

const requestSchema = newRequestSchema.omit({ id: true });

export function RequestSheet({ onClose }: Closable): ReactElement {
  const form = useForm(requestSchema, { note: '' });
  const send = useAskForEvaluation();
  return (
    <MessageSheet title="Ask for evaluation" form={form} send={send} onClose={onClose}>
      <TextField
        label="Note (optional)"
        hint="Is there something that you want your coaches to look at?"
        multiline
        limit={requestSchema.shape.note.unwrap().maxLength ?? undefined}
        {...form.field('note')}
      />
    </MessageSheet>
  );
}
