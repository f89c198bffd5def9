import type { AdminTeam } from '@gainline/shared/admin/program-overview';
import { FILE_TOO_LARGE } from '@gainline/shared/admin/squad-import';
import { counted } from '@gainline/shared/agenda/when';
import { MAX_ROSTER_BYTES, type DateOrder } from '@gainline/shared/people/roster';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useImportSquad, useSquadPreview } from '@/api/admin';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { choicesOf } from '@/components/ui/choice';
import { RadioChips } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAttempt } from '@/components/ui/use-form';
import { base64Of, pickFile } from '@/lib/files';
import { AdminPage } from './admin-page';
import { SquadReading } from './squad-reading';

const TITLE = 'Import squad';

const dateOrders = [
  { value: 'day-first', label: 'Day first: 04/03 is 4 March' },
  { value: 'month-first', label: 'Month first: 04/03 is 3 April' },
] as const;

interface Chosen {
  name: string;
  base64: string;
  dateOrder?: DateOrder;
}

export function ImportScreen(): ReactElement {
  return <AdminPage title={TITLE}>{({ teams }) => <SquadImport teams={teams} />}</AdminPage>;
}

function SquadImport({ teams }: { teams: AdminTeam[] }): ReactElement {
  const [teamId, setTeamId] = useState(teams.length === 1 ? teams[0]?.id : undefined);
  const [chosen, setChosen] = useState<Chosen>();
  const file = chosen && { base64: chosen.base64, dateOrder: chosen.dateOrder };
  const { data: preview, error, isLoading, refetch } = useSquadPreview(file);
  const importSquad = useImportSquad();
  const attempt = useAttempt();

  const choose = async () => {
    const picked = await pickFile('.csv,.tsv,.txt,.xlsx');
    if (!picked) return;
    setChosen(undefined);
    await attempt.submit(async () => {
      if (picked.size > MAX_ROSTER_BYTES) throw new Error(FILE_TOO_LARGE);
      setChosen({ name: picked.name, base64: await base64Of(picked) });
    })();
  };

  const submit = attempt.submit(async () => {
    if (!file || !teamId) return;
    const { added } = await importSquad({ ...file, teamId });
    showToast(`Imported ${counted(added, 'player')}`, 'success');
    router.dismissTo('/admin?tab=players');
  });

  const newCount = preview ? preview.players.length - preview.known.length : 0;
  const obstacle =
    (preview?.needsDateOrder && 'Say how the dates are written') ||
    (preview?.problems.length && 'Fix the file first') ||
    (newCount === 0 && 'Nobody new to import') ||
    (!teamId && 'Choose a team');

  return (
    <Screen
      title={TITLE}
      bottomBar={
        preview && (
          <Button
            grow
            label={obstacle || `Import ${counted(newCount, 'player')}`}
            disabled={Boolean(obstacle)}
            busy={attempt.busy}
            onPress={submit}
          />
        )
      }
      pinned={attempt.error && <Banner tone="danger" message={attempt.error} />}
    >
      <Card title="Squad list">
        <Text color="secondary">
          {chosen?.name ??
            'Choose a CSV or Excel (.xlsx) file with a heading row, names and dates of birth. E-mails and positions are read too. You see a preview before anything is saved.'}
        </Text>
        <Button
          variant={chosen ? 'outline' : 'primary'}
          icon="document-outline"
          label={chosen ? 'Choose another file' : 'Choose a file'}
          onPress={choose}
        />
        {chosen && (
          <RadioChips
            label="Into team"
            options={choicesOf(teams)}
            value={teamId}
            onChange={setTeamId}
          />
        )}
        {chosen && (preview?.needsDateOrder || chosen.dateOrder) && (
          <RadioChips
            label="How are the dates written?"
            options={dateOrders}
            value={chosen.dateOrder}
            onChange={(dateOrder) => setChosen({ ...chosen, dateOrder })}
          />
        )}
      </Card>
      {isLoading && <LoadingState label="Reading the file" />}
      {error && !preview && <ErrorState message={error.message} onRetry={refetch} />}
      {preview && <SquadReading preview={preview} />}
    </Screen>
  );
}
