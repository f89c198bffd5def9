import { searchPlayers } from '@gainline/shared/people/player-search';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { useRows } from '@/hooks/store/use-rows';

/** Puts the chosen player in the address, as `playerId`. */
export function PlayerChooser({ title }: { title: string }): ReactElement {
  const rows = useRows();
  const [query, setQuery] = useState('');
  const active = rows.all('players').filter(({ archived }) => !archived);
  return (
    <Screen
      title={title}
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
          <OnceLoaded>
            <EmptyState
              icon="people-outline"
              title="No players found"
              message="Check the spelling, or add the player first."
              action={{ label: 'Go to Players', onPress: () => router.dismissTo('/players') }}
            />
          </OnceLoaded>
        }
      />
    </Screen>
  );
}
