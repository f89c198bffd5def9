import type { Team } from '@gainline/shared/people/team';
import { eventTypeSchema } from '@gainline/shared/schedule/event';
import { createEvent, type NewEvent } from '@gainline/shared/schedule/event-commands';
import {
  blankFields,
  eventDaySchema,
  eventFormSchema,
  usualTitle,
  type EventFields,
} from '@gainline/shared/schedule/event-form';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { choicesOf } from '@/components/ui/choice';
import { VStack } from '@/components/ui/layout';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { RadioChips } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useGoBack } from '@/components/ui/use-go-back';
import { useCalendarTeam } from '@/hooks/calendar/use-calendar-team';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useNote } from '@/hooks/store/use-note';
import { useSave } from '@/hooks/store/use-record';
import { useServerNow } from '@/hooks/store/use-server-now';
import { newId } from '@/lib/ids';
import { EventInputs, RepeatInputs } from './event-inputs';
import { eventKinds, slotText } from './event-wording';

const halfTypedSchema = z.custom<EventFields>();
const lastKindSchema = z.object({ teamId: z.string(), type: eventTypeSchema });
const types = eventTypeSchema.options.map((value) => ({ value, label: eventKinds[value].label }));

export function NewEventScreen({ day }: { day: string | undefined }): ReactElement {
  const teams = useMyTeams();
  if (teams.length > 0) {
    return <NewEventForm teams={teams} day={eventDaySchema.safeParse(day).data} />;
  }
  return (
    <Screen title="New event">
      <OnceLoaded>
        <EmptyState
          icon="people-outline"
          title="No team yet"
          message="Every event belongs to a team. If yours does not appear, ask your program’s admin to add you to it."
        />
      </OnceLoaded>
    </Screen>
  );
}

function NewEventForm({ teams, day }: { teams: Team[]; day: string | undefined }): ReactElement {
  const save = useSave();
  const goBack = useGoBack('/calendar');
  const now = useServerNow(60_000);
  const [shownTeam] = useCalendarTeam();
  const [last, setLast] = useNote('event-kind', lastKindSchema);
  const team = shownTeam ?? teams.find(({ id }) => id === last?.teamId) ?? teams[0];
  const kind = { teamId: team?.id ?? '', type: last?.type ?? 'training' };
  const form = useForm(eventFormSchema, blankFields(kind, now, day));
  const titleOf = (event: Pick<NewEvent, 'teamId' | 'type' | 'title' | 'opponent'>) =>
    event.title || usualTitle(event, teams.find(({ id }) => id === event.teamId)?.name ?? '');
  const [saved, setSaved] = useState(false);
  const [halfTyped, setHalfTyped] = useNote('event-draft', halfTypedSchema);
  const forget = () => void setHalfTyped(undefined);

  const remember = useEffectEvent((values: EventFields) => void setHalfTyped(values));
  useEffect(() => {
    if (form.dirty) remember(form.values);
  }, [form.dirty, form.values]);

  const submit = form.submit(async (event) => {
    await save(createEvent({ ...event, id: newId(), title: titleOf(event) }));
    void setLast({ teamId: event.teamId, type: event.type });
    setSaved(true);
    forget();
    showToast(`Saved${event.repeatUntil ? ' weekly from' : ' for'} ${slotText(event)}`, 'success');
    goBack();
  });

  return (
    <Screen
      title="New event"
      right="none"
      pinned={form.error && <Banner tone="danger" message={form.error} />}
      bottomBar={<Button grow label="Save event" busy={form.busy || saved} onPress={submit} />}
    >
      {halfTyped && !form.dirty ? (
        <Banner
          message={`You left “${titleOf(halfTyped) || 'Event'}” unsaved.`}
          action={{ label: 'Continue', onPress: () => form.set(halfTyped) }}
          onDismiss={forget}
        />
      ) : null}
      <Card>
        <VStack gap="ms">
          <RadioChips label="Type" options={types} {...form.field('type')} />
          <RadioChips label="Team" options={choicesOf(teams)} {...form.field('teamId')} />
          <EventInputs form={form}>
            <RepeatInputs form={form} />
          </EventInputs>
        </VStack>
      </Card>
      <LeaveGuard active={form.dirty && !form.busy && !saved} onDiscard={forget} />
    </Screen>
  );
}
