import { MOST_REPEATS, repeatProblem, weeklyCount } from '@gainline/shared/schedule/event-commands';
import {
  eventDaySchema,
  usualTitle,
  withEnd,
  withStart,
} from '@gainline/shared/schedule/event-form';
import type { EventFields } from '@gainline/shared/schedule/event-form';
import { dayAfter } from '@gainline/shared/schedule/local-time';
import { useRef, type ReactElement } from 'react';
import { CheckRow } from '@/components/ui/check-row';
import { DateField, TimeField } from '@/components/ui/date-field';
import { HStack } from '@/components/ui/layout';
import { RadioChips } from '@/components/ui/pills';
import { TextField } from '@/components/ui/text-field';
import type { Form } from '@/components/ui/use-form';
import { useRow } from '@/hooks/store/use-rows';
import { venueNames } from './event-wording';

interface Props {
  form: Pick<Form<EventFields, unknown>, 'values' | 'field' | 'set'>;
}

const venues = (['home', 'away'] as const).map((value) => ({ value, label: venueNames[value] }));

/** What both a new event and an edit ask for. `children` follow the times. */
export function EventInputs({ form, children }: Props & { children?: ReactElement }): ReactElement {
  const { values } = form;
  const { type, teamId, opponent, venue, startTime, endTime, extraDays } = values;
  const teamName = useRow('teams', teamId)?.name ?? '';

  // A browser empties the field while a new time is being typed.
  const lastStart = useRef(startTime);
  const changeStart = (time: string) => {
    if (startTime) lastStart.current = startTime;
    form.set({ endTime, ...withStart({ ...values, startTime: lastStart.current }, time) });
  };

  return (
    <>
      {type === 'event' && <TextField label="Title" {...form.field('title')} />}
      {type === 'match' && (
        <>
          <TextField label="Opponent" kind="name" {...form.field('opponent')} />
          <RadioChips
            label="Home or away"
            options={venues}
            value={venue}
            onChange={(chosen) => form.set({ venue: chosen === venue ? null : chosen })}
          />
        </>
      )}
      <DateField label="Date" {...form.field('day')} />
      <HStack align="flex-start">
        <TimeField grow label="Start" {...form.field('startTime')} onChange={changeStart} />
        <TimeField
          grow
          label="End"
          {...form.field('endTime')}
          onChange={(time) => form.set(withEnd(values, time))}
        />
      </HStack>
      {(extraDays > 0 || (endTime !== '' && endTime <= startTime)) && (
        <CheckRow
          title={extraDays > 1 ? `Ends ${extraDays} days later` : 'Ends the next day'}
          value={extraDays > 0}
          onChange={(isLater) => form.set({ extraDays: Number(isLater), endTime })}
        />
      )}
      {children}
      <TextField label="Location" hint="Optional" {...form.field('location')} />
      <TimeField optional label="Meet at" hint="Optional" {...form.field('meetTime')} />
      {type !== 'event' && (
        <TextField
          label="Title"
          hint="Optional"
          placeholder={usualTitle({ type, opponent: opponent || '…' }, teamName)}
          {...form.field('title')}
        />
      )}
      <TextField
        multiline
        label="Notes"
        hint="Optional. Only the team’s coaches see them."
        {...form.field('notes')}
      />
    </>
  );
}

const USUAL_REPEATS = 6;

export function RepeatInputs({ form }: Props): ReactElement {
  const { day, repeats, repeatUntil } = form.values;
  const hasDay = eventDaySchema.safeParse(day).success;
  const suggested = hasDay ? dayAfter(day, 7 * (USUAL_REPEATS - 1)) : '';
  const hint = repeatProblem(day, repeatUntil)
    ? `For up to ${MOST_REPEATS} weeks.`
    : `Adds ${weeklyCount(day, repeatUntil)} events. You can change one, or all from one onward.`;
  return (
    <>
      <CheckRow
        title="Repeat weekly"
        value={repeats}
        onChange={(value) => form.set({ repeats: value, repeatUntil: suggested })}
      />
      {repeats && (
        <DateField label="Repeat weekly until" hint={hint} {...form.field('repeatUntil')} />
      )}
    </>
  );
}
