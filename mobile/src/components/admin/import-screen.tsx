import type { AdminTeam } from '@gainline/shared/admin/program-overview';
import { counted } from '@gainline/shared/agenda/when';
import {
  playersToAdd,
  squadFields,
  squadPreviewSchema,
  type SquadRow,
} from '@gainline/shared/imports/squad';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useImportSquad } from '@/api/admin';
import { useListDraft } from '@/api/list-preview';
import { ListImport } from '@/components/imports/list-import';
import type { RowSummary } from '@/components/imports/preview-row';
import { dateInFull } from '@/components/progress/dates';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Badge } from '@/components/ui/badge';
import { choicesOf } from '@/components/ui/choice';
import { dotted } from '@/components/ui/dotted';
import { RadioChips } from '@/components/ui/pills';
import { showToast } from '@/components/ui/toast';
import { AdminPage } from './admin-page';

const TITLE = 'Import squad';

const source = {
  title: 'Squad list',
  advice:
    'A CSV or Excel (.xlsx) file with names and dates of birth. With a Team column, one list sets up the whole club. You see a preview before anything is saved.',
  extensions: '.csv,.tsv,.txt,.xlsx',
};

function summarise({ player, known }: SquadRow): RowSummary | null {
  if (!player) return null;
  const { name, dob, team, position, email } = player;
  return {
    title: name,
    caption: dotted(dateInFull(dob), team, position, email),
    outcome: known && (
      <Badge label={`${known.archived ? 'Archived' : 'Already'} in ${known.teamName}`} />
    ),
  };
}

export function ImportScreen(): ReactElement {
  return (
    <AdminPage title={TITLE}>
      {({ teams }) => <SquadImport teams={teams.filter(({ archived }) => !archived)} />}
    </AdminPage>
  );
}

function SquadImport({ teams }: { teams: AdminTeam[] }): ReactElement {
  const [teamId, setTeamId] = useState(teams.length === 1 ? teams[0]?.id : undefined);
  const [confirming, setConfirming] = useState(false);
  const draft = useListDraft('/api/admin/import/preview', squadPreviewSchema);
  const importSquad = useImportSquad();

  const players = draft.preview ? playersToAdd(draft.preview) : [];
  const teamless = players.filter(({ team }) => !team).length;
  const newTeams = draft.preview?.newTeams ?? [];

  const save = async () => {
    if (!draft.file) return;
    const { added } = await importSquad({ ...draft.file, teamId, newTeams });
    showToast(`Imported ${counted(added, 'player')}`, 'success');
    router.dismissTo('/admin?tab=players');
  };
  const needed =
    (players.length === 0 && 'Nobody new to import') ||
    (teamless > 0 && !teamId && 'Choose a team');
  const ready = {
    label: `Import ${counted(players.length, 'player')}`,
    run: newTeams.length > 0 ? () => setConfirming(true) : save,
  };

  return (
    <>
      <ListImport
        title={TITLE}
        source={source}
        draft={draft}
        fields={squadFields}
        alwaysEditable={['email', 'position', 'team']}
        summarise={summarise}
        action={needed ? { label: needed } : ready}
      >
        {teamless > 0 && (
          <RadioChips
            label={teamless < players.length ? 'Team for those with none' : 'Into team'}
            options={choicesOf(teams)}
            value={teamId}
            onChange={setTeamId}
          />
        )}
      </ListImport>
      {confirming && (
        <ActionSheet
          title={`Create ${counted(newTeams.length, 'team')}?`}
          message={`The program does not have ${newTeams.join(', ')} yet. Give each its coaches afterwards, under Teams.`}
          confirmLabel="Create and import"
          onConfirm={save}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
