import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { editEvent } from '@gainline/shared/schedule/event-commands';
import { eventFormSchema, fieldsOf } from '@gainline/shared/schedule/event-form';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/ui/form-sheet';
import { useForm } from '@/components/ui/use-form';
import { useSave } from '@/hooks/store/use-record';
import { useRow } from '@/hooks/store/use-rows';
import { EventInputs } from './event-inputs';

interface Props {
  event: CalendarEvent;
  onClose: () => void;
}

export function EditEventSheet({ event, onClose }: Props): ReactElement {
  const save = useSave();
  // The form shows the event as it was on opening, whatever arrives meanwhile.
  const [seen] = useState({ ...event, opponent: useRow('matches', event.id)?.opponent });
  const form = useForm(eventFormSchema, fieldsOf(seen, seen.opponent));

  const submit = form.submit(async ({ title, start, end, location, opponent }) => {
    await save(editEvent(seen, { title, start, end, location, opponent }));
    onClose();
  });

  return (
    <FormSheet
      title="Edit event"
      saveLabel="Save changes"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <EventInputs form={form} />
    </FormSheet>
  );
}
