import { squadOf } from '@gainline/shared/people/squad';
import type { Team } from '@gainline/shared/people/team';
import {
  BY_AVERAGE,
  BY_NAME,
  squadGrid,
  weakestPillar,
  type WeakestPillar,
} from '@gainline/shared/progress/squad-grid';
import { currentStandard } from '@gainline/shared/standard/standard';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { GridHeadings, GridRow } from '@/components/progress/grid-rows';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { choicesOf } from '@/components/ui/choice';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useRows } from '@/hooks/store/use-rows';

/** A team's players by pillars, from each player's latest seal. */
export function SquadGridScreen(): ReactElement {
  const params = useLocalSearchParams<{ team?: string }>();
  const teams = useMyTeams();
  const rows = useRows();
  const [sortBy, setSortBy] = useState(BY_NAME);

  const hasSeals = ({ id }: Team) =>
    squadOf(rows, id).some((player) => rows.where('seals', 'playerId', player.id).length > 0);
  const team = teams.find(({ id }) => id === params.team) ?? teams.find(hasSeals) ?? teams[0];
  const pillars = currentStandard(rows)?.pillars ?? [];
  const lines = team ? squadGrid(rows, team.id, sortBy) : [];
  const weakest = team && weakestPillar(rows, team.id);
  const orders = [
    { value: BY_NAME, label: 'By name' },
    { value: BY_AVERAGE, label: 'By average' },
    ...pillars.map(({ key, name }) => ({ value: key, label: name })),
  ];

  return (
    <Screen
      title="Squad grid"
      body="list"
      pinned={
        <>
          {team && teams.length > 1 && (
            <Pills
              label="Teams"
              options={choicesOf(teams)}
              value={team.id}
              onChange={(id) => router.setParams({ team: id })}
            />
          )}
          <Pills label="Order" options={orders} value={sortBy} onChange={setSortBy} />
          <GridHeadings lines={lines} pillars={pillars} sortBy={sortBy} />
        </>
      }
    >
      <CardList
        // A new order starts from the top, and a screen reader follows it.
        key={`${team?.id}/${sortBy}`}
        items={lines}
        keyOf={({ player }) => player.id}
        renderItem={(line) => <GridRow line={line} pillars={pillars} />}
        header={weakest && <WeakestCard {...weakest} />}
        empty={
          <OnceLoaded>
            <EmptyState
              icon="grid-outline"
              title="No players in this team"
              message="Add players, and their latest bands line up here."
              action={{ label: 'See all players', onPress: () => router.dismissTo('/players') }}
            />
          </OnceLoaded>
        }
      />
    </Screen>
  );
}

function WeakestCard({ pillar, mean, lowestBand, players }: WeakestPillar): ReactElement {
  return (
    <Card
      title={`Weakest pillar · ${pillar.name}`}
      aside={<Tile size="sm" value={mean.toFixed(1)} />}
    >
      <Text variant="caption">
        <Text variant="label">{`In band ${lowestBand}: `}</Text>
        {players.map(({ name }) => name).join(', ')}
      </Text>
    </Card>
  );
}
