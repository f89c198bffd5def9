import { counted } from '@gainline/shared/agenda/when';
import type { Player } from '@gainline/shared/people/player';
import { searchPlayers } from '@gainline/shared/people/player-search';
import { teamIdsOf } from '@gainline/shared/people/squad';
import { sealsOf } from '@gainline/shared/progress/record';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FirstSyncCard } from '@/components/home/first-sync-card';
import { Shirt } from '@/components/identity/emblems';
import { AverageTile } from '@/components/progress/average-tile';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { HStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { StatusBadge } from '@/components/welfare/status-badge';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useToday } from '@/hooks/players/use-today';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useAllRows, useRow, useRows } from '@/hooks/store/use-rows';
import { holdsEverything } from '@/lib/first-sync';
import { identityLine } from './identity-line';
import { PlayerSheet } from './player-sheet';

const ALL = 'all';
const ARCHIVED = 'archived';

const tool = { grow: true, stacked: true, variant: 'outline' } as const;

export function PlayersScreen(): ReactElement {
  const engine = useEngine();
  const teams = useMyTeams();
  const players = useAllRows('players');
  const today = useToday();
  const isComplete = useFromEngine(holdsEverything);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(ALL);
  const [adding, setAdding] = useState(false);

  const groups = [
    { value: ALL, label: 'All' },
    ...(teams.length > 1 ? teams.map(({ id, name }) => ({ value: id, label: name })) : []),
    ...(players.some(({ archived }) => archived) ? [{ value: ARCHIVED, label: 'Archived' }] : []),
  ];
  const group = groups.some(({ value }) => value === chosen) ? chosen : ALL;
  const team = teams.find(({ id }) => id === group);
  const searching = query.trim() !== '';

  const found = searchPlayers(players, query).filter(
    (player) => !team || teamIdsOf(player).includes(team.id),
  );
  const active = group === ARCHIVED ? [] : found.filter(({ archived }) => !archived);
  const archived = group === ARCHIVED || searching ? found.filter((each) => each.archived) : [];
  const activeTitle = counted(active.length, 'player');

  const add = { label: 'Add player', icon: 'add', onPress: () => setAdding(true) } as const;
  const open = (pathname: '/players/grid' | '/players/season' | '/testing') => () =>
    router.push({ pathname, params: { team: team?.id ?? '' } });

  return (
    <Screen
      title="Players"
      wordmark
      left="bell"
      body="list"
      pinned={
        players.length > 0 && (
          <>
            <SearchField label="Search players" value={query} onChange={setQuery} />
            {groups.length > 1 && (
              <Pills label="Teams" options={groups} value={group} onChange={setChosen} />
            )}
          </>
        )
      }
    >
      <CardList
        items={[...active, ...archived]}
        keyOf={({ id }) => id}
        sectionOf={(player) => (player.archived ? 'Archived' : activeTitle)}
        renderItem={(player) => <ListedPlayer player={player} today={today} />}
        onRefresh={() => engine.sync()}
        header={
          active.length > 0 &&
          !searching && (
            <HStack>
              <Button
                {...tool}
                icon="grid-outline"
                label="Squad grid"
                onPress={open('/players/grid')}
              />
              <Button
                {...tool}
                icon="trophy-outline"
                label="Season"
                onPress={open('/players/season')}
              />
              <Button
                {...tool}
                icon="stopwatch-outline"
                label="Testing"
                onPress={open('/testing')}
              />
              <Button {...tool} {...add} variant="primary" />
            </HStack>
          )
        }
        empty={
          !isComplete ? (
            <FirstSyncCard />
          ) : searching ? (
            <EmptyState
              icon="search"
              title="No player found"
              message={`Nobody ${team ? `in ${team.name} ` : ''}matches “${query.trim()}”. Try part of a name or a position.`}
              action={add}
            />
          ) : teams.length > 0 ? (
            <EmptyState
              icon="people-outline"
              title="No players yet"
              message="Add them one by one here. An admin can import a whole squad list in the web version."
              action={add}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title="No team yet"
              message="Ask an admin to add you to a team."
            />
          )
        }
      />
      {adding && <PlayerSheet teamId={team?.id} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function ListedPlayer({ player, today }: { player: Player; today: string }): ReactElement {
  const team = useRow('teams', player.teamId);
  const [latest] = sealsOf(useRows(), player.id);
  return (
    <Row
      leading={<Shirt name={player.name} />}
      title={player.name}
      caption={identityLine(player, team, today)}
      badge={<StatusBadge playerId={player.id} day={today} />}
      trailing={<AverageTile seal={latest} />}
      onPress={() => router.push(`/players/${player.id}`)}
    />
  );
}
