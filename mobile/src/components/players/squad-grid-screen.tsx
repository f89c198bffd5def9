import type { Team } from '@gainline/shared/people/team';
import { pillarAverage } from '@gainline/shared/progress/record';
import {
  BY_AVERAGE,
  BY_NAME,
  squadGrid,
  squadMean,
  type GridLine,
} from '@gainline/shared/progress/squad-grid';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { currentStandard } from '@gainline/shared/standard/standard';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { CardList } from '@/components/ui/card-list';
import { choicesOf } from '@/components/ui/choice';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { Box, Touchable } from '@/components/ui/primitives';
import { columnWidth, space, target } from '@/constants/metrics';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useRows } from '@/hooks/store/use-rows';

const tones = ['quiet', 'quiet', 'tint', 'brand', 'brand'] as const;

/** A team's players by pillars, from each player's latest seal. */
export function SquadGridScreen(): ReactElement {
  const params = useLocalSearchParams<{ team?: string }>();
  const teams = useMyTeams();
  const rows = useRows();
  const [sortBy, setSortBy] = useState(BY_NAME);
  const roomy = useWindowDimensions().width >= columnWidth.regular;

  const hasSeals = ({ id }: Team) =>
    rows
      .where('players', 'teamId', id)
      .some((player) => rows.where('seals', 'playerId', player.id).length > 0);
  const team = teams.find(({ id }) => id === params.team) ?? teams.find(hasSeals) ?? teams[0];
  const pillars = currentStandard(rows)?.pillars ?? [];
  const lines = team ? squadGrid(rows, team.id, sortBy) : [];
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
          <Box style={[styles.line, styles.headings]}>
            <Columns
              name={<Text variant="small">Squad mean</Text>}
              pillars={pillars}
              cell={({ key, name }) => {
                const mean = squadMean(lines, key)?.toFixed(1) ?? '–';
                return (
                  <Box
                    key={key}
                    style={styles.cell}
                    accessible
                    role="img"
                    aria-label={`${name}: squad mean ${mean}`}
                  >
                    <Text
                      variant="overline"
                      allowFontScaling={roomy}
                      align="center"
                      numberOfLines={1}
                      color={key === sortBy ? 'brand' : 'text'}
                    >
                      {roomy ? name : name.slice(0, 3)}
                    </Text>
                    <Text variant="small" align="center" allowFontScaling={roomy}>
                      {mean}
                    </Text>
                  </Box>
                );
              }}
            />
          </Box>
        </>
      }
    >
      <CardList
        items={lines}
        keyOf={({ player }) => player.id}
        renderItem={(line) => <BandLine {...line} pillars={pillars} />}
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

function BandLine({ player, latest, pillars }: GridLine & { pillars: Pillar[] }): ReactElement {
  const spoken = latest
    ? pillars.map(({ key, name }) => `${name} ${latest.finalBands[key]}`).join(', ')
    : 'not evaluated yet';
  return (
    <Touchable
      aria-label={`${player.name}: ${spoken}`}
      onPress={() => router.push(`/players/${player.id}`)}
      style={[styles.line, styles.player]}
    >
      <Columns
        name={
          <>
            <Text variant="label" numberOfLines={2}>
              {player.name}
            </Text>
            {latest && <Text variant="small">{`Avg ${pillarAverage(latest).toFixed(1)}`}</Text>}
          </>
        }
        pillars={pillars}
        cell={({ key }) => {
          const level = latest?.finalBands[key];
          return (
            <Tile
              key={key}
              size="xs"
              value={level ?? '–'}
              tone={tones[(level ?? 1) - 1]}
              style={styles.cell}
            />
          );
        }}
      />
    </Touchable>
  );
}

function Columns(props: {
  name: ReactNode;
  pillars: Pillar[];
  cell: (pillar: Pillar) => ReactNode;
}) {
  return (
    <>
      <Box style={styles.name}>{props.name}</Box>
      {props.pillars.map(props.cell)}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  // In line with the columns of the card below, which has its padding and a hairline.
  headings: { paddingHorizontal: space.md + 1, alignItems: 'flex-end', marginBottom: -space.xs },
  player: { minHeight: target.regular, paddingVertical: space.sm },
  name: { flex: 3.4, maxWidth: 160 },
  cell: { flex: 1, minWidth: 0, marginHorizontal: 1 },
});
