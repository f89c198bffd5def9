import { MOST_REPEATS, repeatProblem, weeklyCount } from '@gainline/shared/schedule/event-commands';
import type { EventFields } from '@gainline/shared/schedule/event-form';
import type { ReactElement } from 'react';
import { CheckRow } from '@/components/ui/check-row';
import { DateField, TimeField } from '@/components/ui/date-field';
import { HStack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import type { Form } from '@/components/ui/use-form';
import { useRow } from '@/hooks/store/use-rows';

interface Props {
  form: Pick<Form<EventFields, unknown>, 'values' | 'field' | 'set'>;
}

/** What both a new event and an edit ask for. */
export function EventInputs({ form }: Props): ReactElement {
  const { type, teamId, title, opponent, startTime, endTime, endsNextDay } = form.values;
  const teamName = useRow('teams', teamId)?.name ?? 'Us';
  const titleAgainst = (name: string) => (name ? `${teamName} v ${name}` : '');
  const changeOpponent = (name: string) => {
    const titleFollows = title === '' || title === titleAgainst(opponent);
    form.set({ opponent: name, ...(titleFollows && { title: titleAgainst(name) }) });
  };

  return (
    <>
      {type === 'match' && (
        <TextField
          label="Opponent"
          kind="name"
          {...form.field('opponent')}
          onChange={changeOpponent}
        />
      )}
      <TextField label="Title" {...form.field('title')} />
      <DateField label="Date" {...form.field('day')} />
      <HStack align="flex-start">
        <TimeField
          grow
          label="Start"
          {...form.field('startTime')}
          onChange={(time) => form.set({ startTime: time, endTime })}
        />
        <TimeField
          grow
          label="End"
          {...form.field('endTime')}
          onChange={(time) =>
            form.set({ endTime: time, endsNextDay: endsNextDay && time <= startTime })
          }
        />
      </HStack>
      {(endsNextDay || (endTime !== '' && endTime <= startTime)) && (
        <CheckRow
          title="Ends the next day"
          value={endsNextDay}
          onChange={(value) => form.set({ endsNextDay: value, endTime })}
        />
      )}
      <TextField label="Location" hint="Optional" {...form.field('location')} />
    </>
  );
}

export function RepeatInputs({ form }: Props): ReactElement {
  const { day, repeats, repeatUntil } = form.values;
  const hint = repeatProblem(day, repeatUntil)
    ? `For up to ${MOST_REPEATS} weeks.`
    : `Adds ${weeklyCount(day, repeatUntil)} events. You can move or cancel each on its own.`;
  return (
    <>
      <CheckRow title="Repeat weekly" {...form.field('repeats')} />
      {repeats && (
        <DateField label="Repeat weekly until" hint={hint} {...form.field('repeatUntil')} />
      )}
    </>
  );
}
