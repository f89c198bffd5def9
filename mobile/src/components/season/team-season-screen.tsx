import { teamNameIn, type Season } from '@gainline/shared/season/season';
import { seasonCsv } from '@gainline/shared/season/season-csv';
import {
  outcomeOf,
  sortedBy,
  teamSeason,
  type Order,
  type Outcome,
} from '@gainline/shared/season/team-season';
import type { PlayedMatch } from '@gainline/shared/season/totals';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Shield } from '@/components/identity/emblems';
import { OutcomeDiscs } from '@/components/identity/outcome-discs';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { HStack, VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { showNotSaved } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { shareCsv } from '@/lib/share-csv';
import { ResultRow } from './result-row';
import { useSeasonPicker } from './season-picker';
import { TableHeadings, TableLine } from './season-table';

const FORM_LENGTH = 5;

const views = [
  { value: 'results', label: 'Results' },
  { value: 'totals', label: 'Totals' },
];

export function TeamSeasonScreen(): ReactElement {
  const params = useLocalSearchParams<{ team?: string }>();
  const rows = useRows();
  const teams = useMyTeams({ archivedToo: true });
  const mayArrive = useMayArrive();
  const [season, picker] = useSeasonPicker();
  const [view, setView] = useState('results');
  const [order, setOrder] = useState<Order>();

  const teamId = (teams.find(({ id }) => id === params.team) ?? teams[0])?.id ?? '';
  const name = teamNameIn(rows, season, teamId);
  const { matches, lines } = teamSeason(rows, teamId, season);
  const sorted = order ? sortedBy(lines, order) : lines;
  const exportCsv = () =>
    shareCsv(`${name} ${season.name}`, seasonCsv(season.name, name, sorted)).catch(showNotSaved);

  const loading = mayArrive && (
    <Banner message="Earlier matches are still loading, so totals may rise." />
  );
  const header = (
    <>
      {loading}
      {picker}
      {teamId !== '' && <RecordCard name={name} season={season} matches={matches} />}
    </>
  );
  const empty = (title: string, message: string) => (
    <OnceLoaded>
      <EmptyState icon="trophy-outline" title={title} message={message} />
    </OnceLoaded>
  );

  return (
    <Screen
      title={season.id ? `Season ${season.name}` : 'Season'}
      body="list"
      right={
        lines.length > 0 && !mayArrive
          ? { icon: 'download-outline', label: 'Export as CSV', onPress: exportCsv }
          : 'avatar'
      }
      pinned={
        <>
          {teams.length > 1 && (
            <Pills
              label="Teams"
              options={teams.map(({ id }) => ({ value: id, label: teamNameIn(rows, season, id) }))}
              value={teamId}
              onChange={(id) => router.setParams({ team: id })}
            />
          )}
          <Pills snug label="Season" options={views} value={view} onChange={setView} />
          {view === 'totals' && <TableHeadings order={order} onOrder={setOrder} />}
        </>
      }
    >
      {view === 'totals' ? (
        <CardList
          key="totals"
          header={loading}
          items={sorted}
          keyOf={({ playerId }) => playerId}
          renderItem={(line) => (
            <TableLine
              line={line}
              order={order}
              onPress={
                rows.get('players', line.playerId) &&
                (() => router.push(`/players/${line.playerId}?tab=season`))
              }
            />
          )}
          empty={empty('Nobody to total yet', 'Team sheets and registers add up here.')}
        />
      ) : (
        <CardList
          key="results"
          header={header}
          items={matches}
          keyOf={({ event }) => event.id}
          renderItem={(match) => <ResultRow match={match} />}
          empty={empty('No results yet', 'A match appears here once it has been ended.')}
        />
      )}
    </Screen>
  );
}

interface RecordProps {
  name: string;
  season: Season;
  matches: readonly PlayedMatch[];
}

function RecordCard({ name, season, matches }: RecordProps): ReactElement {
  const outcomes = matches.map(outcomeOf);
  const count = (outcome: Outcome) => outcomes.filter((each) => each === outcome).length;
  const points = (side: 'us' | 'them') => matches.reduce((sum, { score }) => sum + score[side], 0);
  return (
    <Card>
      <HStack gap="ms">
        <Shield name={name} />
        <VStack grow gap="xxs">
          <Text variant="title" heading={2}>{`${name} · ${season.name}`}</Text>
          <Text variant="caption">
            {`Played ${matches.length} · won ${count('won')} · drawn ${count('drawn')} · lost ${count('lost')}`}
          </Text>
        </VStack>
      </HStack>
      {matches.length > 0 && (
        <HStack wrap justify="space-between">
          <OutcomeDiscs outcomes={outcomes.slice(0, FORM_LENGTH).reverse()} />
          <Text variant="caption">{`Points ${points('us')}–${points('them')}`}</Text>
        </HStack>
      )}
    </Card>
  );
}
