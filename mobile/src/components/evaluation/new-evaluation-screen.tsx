import { openWindow, openWindowOf } from '@gainline/shared/evaluation/window-commands';
import { windowForm } from '@gainline/shared/evaluation/window-form';
import { pendingRequestOf } from '@gainline/shared/pathway/evaluation-request';
import type { Player } from '@gainline/shared/people/player';
import { coachesOf, teamIdsOf } from '@gainline/shared/people/squad';
import type { Team } from '@gainline/shared/people/team';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useForm } from '@/components/ui/use-form';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useEngine } from '@/hooks/store/use-engine';
import { useSave } from '@/hooks/store/use-record';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';
import { Identity } from './identity';
import { NotHere } from './not-here';
import { PlayerChooser } from './player-chooser';
import { TermsCard, usualTerms } from './terms-fields';
import { closingTime } from './wording';

const TITLE = 'New evaluation';

export function NewEvaluationScreen({ playerId }: { playerId?: string }): ReactElement {
  const player = useRow('players', playerId);
  const myTeams = useMyTeams();
  const [team] = (player ? teamIdsOf(player) : []).flatMap((id) =>
    myTeams.filter((it) => it.id === id),
  );
  if (!playerId) return <PlayerChooser title={TITLE} />;
  if (!player || !team) {
    return <NotHere title={TITLE} message="This player is not in one of your teams." />;
  }
  return <WindowForm player={player} team={team} />;
}

function WindowForm({ player, team }: { player: Player; team: Team }) {
  const { userId } = useEngine();
  const now = useWindowClock();
  const save = useSave();
  const [id] = useState(() => newId());
  const rows = useRows();
  const request = pendingRequestOf(rows, player.id);
  const running = openWindowOf(rows, player.id, now);
  const form = useForm(windowForm(now), usualTerms(team, userId, now));
  const open = form.submit(async (terms) => {
    await save(openWindow({ ...terms, id, playerId: player.id }));
    router.replace(`/evaluation/${id}`);
  });

  const identity = <Identity name={player.name} caption={dotted(player.position, team.name)} />;
  if (running && running.id !== id) {
    return (
      <Screen title={TITLE} pinned={identity}>
        <EmptyState
          icon="clipboard-outline"
          title="Already being evaluated"
          message={`A player has one open evaluation at a time. This one closes ${closingTime(running.closesAt, now)}.`}
          action={{ label: 'Go to it', onPress: () => router.replace(`/evaluation/${running.id}`) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      pinned={identity}
      bottomBar={<Button grow label="Open evaluation" busy={form.busy} onPress={open} />}
    >
      {form.error ? <Banner tone="danger" message={form.error} /> : null}
      {request && (
        <Banner
          icon="hand-left-outline"
          title="The player asked for this"
          message={request.note || 'They left no note.'}
        />
      )}
      <TermsCard coachIds={coachesOf(rows, player)} field={form.field} />
    </Screen>
  );
}
