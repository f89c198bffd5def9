import { openWindow, openWindowOf } from '@gainline/shared/evaluation/window-commands';
import { windowForm } from '@gainline/shared/evaluation/window-form';
import type { Player } from '@gainline/shared/people/player';
import { searchPlayers } from '@gainline/shared/people/player-search';
import type { Team } from '@gainline/shared/people/team';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { useForm } from '@/components/ui/use-form';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useSave } from '@/hooks/store/use-record';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';
import { Identity } from './identity';
import { NotHere } from './not-here';
import { TermsCard, usualTerms } from './terms-fields';
import { closingTime, dotted } from './wording';

const TITLE = 'New evaluation';

interface Props {
  playerId?: string;
  requestId?: string;
}

export function NewEvaluationScreen({ playerId, requestId }: Props): ReactElement {
  const player = useRow('players', playerId);
  const team = useRow('teams', player?.teamId);
  if (!playerId) return <PlayerChooser />;
  if (!player || !team) {
    return <NotHere title={TITLE} message="This player is not in one of your teams." />;
  }
  return <WindowForm player={player} team={team} requestId={requestId} />;
}

function PlayerChooser(): ReactElement {
  const rows = useRows('players', 'teams');
  const [query, setQuery] = useState('');
  const active = rows.all('players').filter(({ archived }) => !archived);
  return (
    <Screen
      title={TITLE}
      body="list"
      pinned={<SearchField label="Search players" value={query} onChange={setQuery} />}
    >
      <CardList
        title="Choose a player"
        items={searchPlayers(active, query)}
        keyOf={({ id }) => id}
        renderItem={({ id, name, position, teamId }) => (
          <Row
            title={name}
            caption={dotted(position, rows.get('teams', teamId)?.name)}
            onPress={() => router.setParams({ playerId: id })}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No players found"
            message="Check the spelling, or add the player first."
            action={{ label: 'Go to Players', onPress: () => router.replace('/players') }}
          />
        }
      />
    </Screen>
  );
}

function WindowForm({ player, team, requestId }: Props & { player: Player; team: Team }) {
  const { userId } = useEngine();
  const now = useWindowClock();
  const save = useSave();
  const [id] = useState(() => newId());
  const request = useRow('requests', requestId);
  const running = openWindowOf(useRows('windows'), player.id, now);
  const form = useForm(windowForm(now), usualTerms(team, userId, now));
  const open = form.submit(async (terms) => {
    await save(openWindow({ ...terms, id, playerId: player.id, requestId: request?.id }));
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
      <TermsCard team={team} field={form.field} />
    </Screen>
  );
}
