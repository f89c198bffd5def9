import { playerDetailsSchema, withDetails, type Player } from '@gainline/shared/people/player';
import { addPlayer, editPlayer } from '@gainline/shared/people/player-commands';
import { nameKey } from '@gainline/shared/text/name-key';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { dateInFull } from '@/components/progress/dates';
import { Banner } from '@/components/ui/banner';
import { choicesOf } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioChips } from '@/components/ui/pills';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { blankAsNull, useForm } from '@/components/ui/use-form';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useToday } from '@/hooks/players/use-today';
import { useSave } from '@/hooks/store/use-record';
import { useAllRows, useRow } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';

const { dob, email, position } = playerDetailsSchema.shape;

const formSchemaOn = (today: string) =>
  playerDetailsSchema.extend({
    dob: dob.refine((day) => day <= today, 'The date of birth is in the future.'),
    email: blankAsNull(email),
    position: blankAsNull(position),
    teamId: z.uuid('Choose a team.'),
  });

interface Props {
  /** Left out to add a player. */
  player?: Player;
  teamId?: string;
  onClose: () => void;
}

export function PlayerSheet({ player, teamId, onClose }: Props): ReactElement {
  const save = useSave();
  const teams = useMyTeams();
  const today = useToday();
  // A colleague's edit that arrives while this is open must not look like one made here.
  const [opened] = useState(player);
  const schema = formSchemaOn(today);
  const form = useForm(schema, {
    name: opened?.name ?? '',
    dob: opened?.dob ?? '',
    position: opened?.position ?? '',
    email: opened?.email ?? '',
    teamId: opened?.teamId ?? teamId ?? (teams.length === 1 ? teams[0]?.id : undefined),
  });

  const submit = form.submit(async ({ teamId, ...details }) => {
    await save(
      opened ? editPlayer(opened, details) : addPlayer({ ...details, teamId, id: newId() }),
    );
    if (!opened) showToast(`${details.name} added`, 'success');
    onClose();
  });

  const typed = schema.safeParse(form.values).data;
  const endsSharing =
    opened?.pathwayShared && typed && !withDetails(opened, typed, 0).pathwayShared;

  const namesakes = useAllRows('players').filter(
    ({ name }) => nameKey(name) === nameKey(form.values.name),
  );
  const namesake = namesakes.find(({ dob }) => dob === form.values.dob) ?? namesakes[0];
  const namesakeTeam = useRow('teams', namesake?.teamId)?.name ?? 'The program';
  const duplicate =
    !opened &&
    !form.busy &&
    namesake &&
    `${namesakeTeam} already has ${namesake.archived ? 'an archived' : 'a'} ${namesake.name}, born ${dateInFull(namesake.dob)}.`;

  return (
    <FormSheet
      title={opened ? 'Edit player' : 'New player'}
      saveLabel={duplicate ? 'Add another with this name' : 'Save player'}
      warning={duplicate || undefined}
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" autoComplete="off" {...form.field('name')} />
      {!opened && teams.length > 1 && (
        <RadioChips label="Team" options={choicesOf(teams)} {...form.field('teamId')} />
      )}
      <DateField yearFirst label="Date of birth" max={today} {...form.field('dob')} />
      <TextField label="Position (optional)" {...form.field('position')} />
      <TextField
        label="E-mail (optional)"
        kind="email"
        autoComplete="off"
        hint="An adult signs in to their pathway with it."
        onSubmitEditing={submit}
        {...form.field('email')}
      />
      {endsSharing && (
        <Banner
          tone="warning"
          message="Changing the e-mail or date of birth turns sharing off and signs the player out."
        />
      )}
    </FormSheet>
  );
}
