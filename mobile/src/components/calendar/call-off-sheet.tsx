import { isInPlay } from '@gainline/shared/agenda/fixtures';
import { counted } from '@gainline/shared/agenda/when';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { setFlag, type EventFlag } from '@gainline/shared/schedule/event-commands';
import { laterInSeries } from '@gainline/shared/schedule/series';
import { isDeleted } from '@gainline/shared/schedule/team-events';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { slotText } from './event-wording';
import { SeriesChoice, type Reach } from './series-choice';

const changes = {
  cancel: {
    flag: 'cancelled',
    value: true,
    verb: 'Cancel',
    done: 'Cancelled',
    effect: 'will show as cancelled. You can reinstate it later',
  },
  reinstate: {
    flag: 'cancelled',
    value: false,
    verb: 'Reinstate',
    done: 'Reinstated',
    effect: 'will be on again',
  },
  delete: {
    flag: 'deleted',
    value: true,
    verb: 'Delete',
    done: 'Deleted',
    effect: 'will leave everyone’s calendar, with any plan or team sheet',
  },
  restore: {
    flag: 'deleted',
    value: false,
    verb: 'Restore',
    done: 'Restored',
    effect: 'will be on the calendar again',
  },
} satisfies Record<string, { flag: EventFlag; value: boolean; [words: string]: unknown }>;

export type CallOff = keyof typeof changes;

interface Props {
  event: CalendarEvent;
  change: CallOff;
  onClose: () => void;
}

/** Cancels or deletes an event, or takes that back, alone or with the rest of its series. */
export function CallOffSheet({ event, change, onClose }: Props): ReactElement {
  const record = useRecord();
  const rows = useRows();
  const [reach, setReach] = useState<Reach>('one');
  const { flag, value, verb, done, effect } = changes[change];
  const later = laterInSeries(rows, event).filter((each) =>
    flag === 'deleted'
      ? isDeleted(rows, each) !== value
      : each.cancelled !== value && !isDeleted(rows, each),
  );
  const stopsPlay = change === 'cancel' && isInPlay(rows, event);

  const confirm = async () => {
    const events = reach === 'one' ? [event] : [event, ...later];
    onClose();
    if (!(await record(setFlag(events, flag, value)))) return;
    const undo = () => record(setFlag(events, flag, !value));
    showToast(`${done} ${counted(events.length, 'event')}`, 'neutral', undo);
  };

  return (
    <ConfirmSheet
      danger={value}
      title={stopsPlay ? 'Cancel a match in play?' : `${verb} this event?`}
      message={
        stopsPlay
          ? `${event.title} has kicked off. It keeps its score, and its clock runs until someone ends it.`
          : `${event.title} on ${slotText(event)} ${effect}.`
      }
      confirmLabel={`Yes, ${change} ${reach === 'one' ? 'it' : later.length + 1}`}
      cancelLabel={value ? 'Keep it' : 'Leave it'}
      onConfirm={confirm}
      onClose={onClose}
    >
      <SeriesChoice later={later.length} value={reach} onChange={setReach} />
    </ConfirmSheet>
  );
}
