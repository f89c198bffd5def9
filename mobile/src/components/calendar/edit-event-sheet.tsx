import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { editEvent } from '@gainline/shared/schedule/event-commands';
import { eventFormSchema, fieldsOf } from '@gainline/shared/schedule/event-form';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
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
  const [seen] = useState(event);
  const form = useForm(eventFormSchema, fieldsOf(seen, useRow('matches', event.id)?.opponent));

  const submit = form.submit(async ({ title, start, end, location, opponent }) => {
    await save(editEvent(seen, { title, start, end, location, opponent }));
    onClose();
  });

  return (
    <Sheet
      title="Edit event"
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button grow label="Save changes" busy={form.busy} onPress={submit} />}
    >
      {form.error && <Banner tone="danger" message={form.error} />}
      <EventInputs form={form} />
    </Sheet>
  );
}
