import { isInPlay } from '@gainline/shared/agenda/fixtures';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { editEvent, moveBack } from '@gainline/shared/schedule/event-commands';
import { eventFormSchema, fieldsOf, usualTitle } from '@gainline/shared/schedule/event-form';
import { dayOf, timeOf } from '@gainline/shared/schedule/local-time';
import { editFromHereOn, laterInSeries } from '@gainline/shared/schedule/series';
import { isDeleted } from '@gainline/shared/schedule/team-events';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/ui/form-sheet';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useRecord, useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { EventInputs } from './event-inputs';
import { slotText } from './event-wording';
import { SeriesChoice, type Reach } from './series-choice';

interface Props {
  event: CalendarEvent;
  onClose: () => void;
}

export function EditEventSheet({ event, onClose }: Props): ReactElement {
  const [record, save] = [useRecord(), useSave()];
  const rows = useRows();
  const teamName = rows.get('teams', event.teamId)?.name ?? '';
  // The form shows the event as it was on opening, whatever arrives meanwhile.
  const [seen] = useState({ ...event, opponent: rows.get('matches', event.id)?.opponent });
  const [reach, setReach] = useState<Reach>('one');
  const form = useForm(eventFormSchema, fieldsOf(seen, teamName));
  const later = laterInSeries(rows, seen).filter((each) => !isDeleted(rows, each));
  const { day, startTime } = form.values;
  const isMoved = day !== dayOf(seen.start) || startTime !== timeOf(seen.start);
  const movesPlay = isMoved && isInPlay(rows, event);

  const submit = form.submit(async ({ type, teamId, ...edited }) => {
    const title = edited.title || usualTitle({ type, ...edited }, teamName);
    await save((reach === 'one' ? editEvent : editFromHereOn)(seen, { ...edited, title }));
    onClose();
    if (!isMoved) return;
    const moved = reach === 'one' ? [event] : [event, ...later];
    showToast(`Moved to ${slotText(edited)}`, 'success', () => record(moveBack(moved)));
  });

  return (
    <FormSheet
      title="Edit event"
      saveLabel={movesPlay ? 'Move it anyway' : 'Save changes'}
      warning={movesPlay ? 'This match has kicked off. Do you mean to move it?' : undefined}
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <SeriesChoice later={later.length} value={reach} onChange={setReach} />
      <EventInputs form={form} />
    </FormSheet>
  );
}
