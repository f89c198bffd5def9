import type { AdminPlayer, ProgramOverview } from '@gainline/shared/admin/program-overview';
import { counted } from '@gainline/shared/agenda/when';
import { matcherFor } from '@gainline/shared/text/matcher';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { CheckRow } from '@/components/ui/check-row';
import { toggled } from '@/components/ui/choice';
import { dotted } from '@/components/ui/dotted';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';
import { MoveSheet } from './move-sheet';
import { PlayerDataSheet } from './player-data-sheet';

const aboveList = { paddingHorizontal: space.md, paddingTop: space.md };

function captionOf({ position, dob, archived }: AdminPlayer): string {
  return dotted(position, dateInFull(dob), archived && 'archived');
}

export function PlayersTab({ program }: { program: ProgramOverview }): ReactElement {
  const [search, setSearch] = useState('');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [open, setOpen] = useState<AdminPlayer | 'move'>();
  const onClose = () => setOpen(undefined);

  const ticked = program.players.filter(({ id }) => tickedIds.includes(id));
  const matches = matcherFor(search);
  const listed = program.teams.flatMap((team) =>
    program.players
      .filter(({ teamId, name }) => teamId === team.id && matches(`${name} ${team.name}`))
      .map((player) => ({ ...player, teamName: team.name })),
  );
  const allTicked = listed.every(({ id }) => tickedIds.includes(id));

  return (
    <>
      <VStack style={aboveList}>
        <SearchField label="Search players" value={search} onChange={setSearch} />
        <HStack>
          <Button
            grow
            size="small"
            variant="outline"
            icon="cloud-upload-outline"
            label="Import squad"
            onPress={() => router.push('/admin/import')}
          />
          <Button
            grow
            size="small"
            label={ticked.length > 0 ? `Move ${counted(ticked.length, 'player')}` : 'Tick to move'}
            disabled={ticked.length === 0}
            onPress={() => setOpen('move')}
          />
        </HStack>
      </VStack>
      <CardList
        header={
          listed.length > 1 && (
            <HStack wrap>
              <Button
                size="small"
                variant="quiet"
                label={allTicked ? 'Select none' : `Select all ${listed.length}`}
                onPress={() => setTickedIds(allTicked ? [] : listed.map(({ id }) => id))}
              />
              <Text variant="caption">Search for a team to select its players.</Text>
            </HStack>
          )
        }
        items={listed}
        keyOf={({ id }) => id}
        sectionOf={({ teamName }) => teamName}
        renderItem={(player) => (
          <HStack>
            <VStack grow>
              <CheckRow
                title={player.name}
                caption={captionOf(player)}
                value={tickedIds.includes(player.id)}
                onChange={() => setTickedIds(toggled(tickedIds, player.id))}
              />
            </VStack>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Export or erase ${player.name}`}
              onPress={() => setOpen(player)}
            />
          </HStack>
        )}
        empty={
          program.players.length > 0 ? (
            <Text color="secondary" align="center">
              No player or team has that name.
            </Text>
          ) : (
            <EmptyState
              icon="people-outline"
              title="No players yet"
              message="Import your squad from a spreadsheet. Coaches can also add players one by one."
            />
          )
        }
      />
      {open === 'move' && (
        <MoveSheet
          players={ticked}
          teams={program.teams}
          onMoved={() => setTickedIds([])}
          onClose={onClose}
        />
      )}
      {open && open !== 'move' && <PlayerDataSheet player={open} onClose={onClose} />}
    </>
  );
}
