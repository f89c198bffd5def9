import { coachName } from '@gainline/shared/evaluation/staff-names';
import { TAKE_LIMIT, type PlayerTake } from '@gainline/shared/pathway/player-take';
import { replyToTake, setReplyRemoved } from '@gainline/shared/pathway/reply-commands';
import { repliesTo, replyTextSchema } from '@gainline/shared/pathway/take-reply';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Remark } from '@/components/progress/remark';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord, useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { SmallLink } from './small-actions';

/** A player's take, the staff's replies and the way to add one. */
export function TakeThread({ take }: { take: PlayerTake }): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const record = useRecord();
  const [replying, setReplying] = useState(false);
  const remove = async (id: string) => {
    if (!(await record(setReplyRemoved(id, true)))) return;
    showToast('Reply removed', 'neutral', () => record(setReplyRemoved(id, false)));
  };
  return (
    <VStack>
      <Remark by={`Player's take · ${dateInFull(take.createdAt)}`} text={take.text} />
      {repliesTo(rows, take.id).map(({ id, coachId, text, createdAt }) => (
        <Remark
          key={id}
          isReply
          by={`${coachName(rows, coachId)} · ${dateInFull(createdAt)}`}
          text={text}
        >
          {coachId === userId && (
            <IconButton
              icon="trash-outline"
              label={`Remove reply: ${text}`}
              onPress={() => remove(id)}
            />
          )}
        </Remark>
      ))}
      <SmallLink label="Reply" subject={take.text} onPress={() => setReplying(true)} />
      {replying && <ReplySheet take={take} onClose={() => setReplying(false)} />}
    </VStack>
  );
}

function ReplySheet({ take, onClose }: { take: PlayerTake; onClose: () => void }): ReactElement {
  const save = useSave();
  const form = useForm(replyTextSchema, { text: '' });
  const send = form.submit(async ({ text }) => {
    await save(replyToTake(take.id, text));
    onClose();
  });
  return (
    <FormSheet title="Reply" saveLabel="Send reply" form={form} onSave={send} onClose={onClose}>
      <Text color="secondary">{take.text}</Text>
      <TextField
        multiline
        autoFocus
        label="Your reply"
        hint="The player and their other coaches can read it."
        limit={TAKE_LIMIT}
        {...form.field('text')}
      />
    </FormSheet>
  );
}
