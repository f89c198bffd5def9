import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { minutesIn } from '@gainline/shared/schedule/local-time';
import { plannedMinutes } from '@gainline/shared/schedule/plan';
import { useState, type ReactElement } from 'react';
import { hoursText } from '@/components/calendar/event-wording';
import { MissingEvent } from '@/components/calendar/missing-event';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DateField } from '@/components/ui/date-field';
import { VStack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useRun } from '@/hooks/session/use-run';
import { useSessionDraft } from '@/hooks/session/use-session-draft';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRow } from '@/hooks/store/use-rows';
import { PlanEditor } from './plan-editor';
import { SlotTotal } from './slot-total';

const TITLE = 'Session builder';

export function BuilderScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useRow('events', eventId);
  const session = useRow('sessions', eventId);
  // A draft begun on a blank plan would replace the saved one.
  const awaitsSession = useMayArrive() && !session;
  if (event?.type !== 'training' || awaitsSession) return <MissingEvent title={TITLE} />;
  return <Builder event={event} />;
}

function Builder({ event }: { event: CalendarEvent }): ReactElement {
  const draft = useSessionDraft(event);
  const isStored = useRow('sessions', event.id) !== undefined;
  const run = useRun(event.id, draft.blocks);
  const [discarding, setDiscarding] = useState(false);
  const planned = plannedMinutes(draft.blocks);
  const isSaved = isStored && !draft.unsaved;
  const askToDiscard = () => setDiscarding(true);

  const save = async () => {
    if (await draft.save()) showToast('Session saved', 'success');
  };
  const start = async () => {
    if (await draft.save()) run.open();
  };

  return (
    <Screen
      title={TITLE}
      body="list"
      right={
        draft.unsaved
          ? { icon: 'arrow-undo-outline', label: 'Discard changes', onPress: askToDiscard }
          : 'none'
      }
      pinned={<SlotTotal planned={planned} slot={minutesIn(event)} />}
      bottomBar={
        <>
          <Button
            grow
            variant={isSaved ? 'quiet' : 'primary'}
            icon={isSaved ? 'checkmark' : undefined}
            label={isSaved ? 'Saved' : 'Save session'}
            disabled={isSaved}
            onPress={save}
          />
          <Button
            grow
            variant={isSaved ? 'primary' : 'quiet'}
            label={run.openLabel}
            disabled={planned === 0}
            onPress={start}
          />
        </>
      }
    >
      <PlanEditor
        blocks={draft.blocks}
        onChange={(blocks) => draft.change({ blocks })}
        header={
          <VStack gap="ms">
            {draft.overtaken && (
              <Banner
                tone="warning"
                message="This session was changed on another device since you began. Saving replaces that version."
                action={{ label: 'Use theirs', onPress: askToDiscard }}
              />
            )}
            <Card>
              <TextField
                label="Title"
                value={draft.title}
                error={draft.errors.title}
                onChange={(title) => draft.change({ title })}
              />
              <DateField
                label="Date"
                hint={`${hoursText(event)}. A new date moves the training.`}
                value={draft.day}
                error={draft.errors.day}
                onChange={(day) => draft.change({ day })}
              />
            </Card>
          </VStack>
        }
      />
      <ConfirmSheet
        danger
        visible={discarding}
        title="Discard your changes?"
        message="The session goes back to how it was last saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          draft.discard();
          setDiscarding(false);
        }}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
}
