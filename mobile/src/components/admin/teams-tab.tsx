import {
  teamDetailsSchema,
  type AdminAccount,
  type AdminTeam,
  type ProgramOverview,
} from '@gainline/shared/admin/program-overview';
import { counted } from '@gainline/shared/agenda/when';
import { useState, type ReactElement } from 'react';
import { useChangeTeam } from '@/api/admin';
import { Shield } from '@/components/identity/emblems';
import { Card } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/check-row';
import { choicesOf } from '@/components/ui/choice';
import { FormSheet } from '@/components/ui/form-sheet';
import { CheckChips } from '@/components/ui/pills';
import { Row, Rows } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { newId } from '@/lib/ids';

export function TeamsTab({ program }: { program: ProgramOverview }): ReactElement {
  const { teams, accounts, players } = program;
  const [edited, edit] = useState<AdminTeam>();
  const add = () => edit({ id: newId(), name: '', coachIds: [] });

  const captionOf = ({ id, coachIds }: AdminTeam): string => {
    const squad = players.filter(({ teamId, archived }) => teamId === id && !archived);
    const coaches = accounts.flatMap((each) => (coachIds.includes(each.id) ? each.name : []));
    return `${counted(squad.length, 'player')} · ${coaches.join(', ') || 'no coach yet'}`;
  };

  return (
    <Card title="Teams" action={{ label: 'Add team', icon: 'add', onPress: add }}>
      <Rows>
        {teams.map((team) => (
          <Row
            key={team.id}
            leading={<Shield name={team.name} />}
            title={team.name}
            caption={team.archived ? 'Archived' : captionOf(team)}
            onPress={() => edit(team)}
          />
        ))}
      </Rows>
      {edited && <TeamForm team={edited} accounts={accounts} onClose={() => edit(undefined)} />}
    </Card>
  );
}

interface FormProps {
  team: AdminTeam;
  accounts: AdminAccount[];
  onClose: () => void;
}

function TeamForm({ team, accounts, onClose }: FormProps): ReactElement {
  const changeTeam = useChangeTeam();
  const coachIds = team.coachIds.filter((id) => accounts.some((account) => account.id === id));
  const { archived = false } = team;
  const form = useForm(teamDetailsSchema, { name: team.name, coachIds, archived });
  const submit = form.submit((edited) =>
    changeTeam({
      id: team.id,
      name: edited.name === team.name ? undefined : edited.name,
      archived: edited.archived === archived ? undefined : edited.archived,
      add: edited.coachIds.filter((id) => !coachIds.includes(id)),
      remove: coachIds.filter((id) => !edited.coachIds.includes(id)),
    }).then(onClose),
  );
  return (
    <FormSheet
      title={team.name || 'Add team'}
      saveLabel="Save team"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" onSubmitEditing={submit} {...form.field('name')} />
      <CheckChips
        label="Coaches"
        hint="Only its coaches see a team's players, calendar and evaluations."
        options={choicesOf(accounts)}
        {...form.field('coachIds')}
      />
      {team.name !== '' && (
        <ToggleRow
          title="Archived"
          caption="It keeps its past seasons, and takes no new players or events."
          {...form.field('archived')}
        />
      )}
    </FormSheet>
  );
}
