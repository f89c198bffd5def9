import { slotsOf, type Slot } from '@gainline/shared/match/positions';
import { startersOf, type SheetPlace } from '@gainline/shared/match/team-sheet';
import { formatText } from '@gainline/shared/match/wording';
import { byName } from '@gainline/shared/people/player-search';
import { squadOf } from '@gainline/shared/people/squad';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { Pills } from '@/components/ui/pills';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useGoBack } from '@/components/ui/use-go-back';
import { MatchPrompts } from '@/components/welfare/match-prompts';
import { SelectionBadges } from '@/components/welfare/selection-badges';
import { usePick } from '@/components/welfare/use-pick';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';
import { CopyLastSheet } from './copy-last-sheet';
import { FormatSheet } from './format-sheet';
import { SelectionLine } from './selection-line';
import { ShareTeamSheet } from './share-team-sheet';
import { ShirtSheet } from './shirt-sheet';
import { slotName, SlotSheet } from './slot-sheet';

const views = [
  { value: 'lineup', label: 'Line-up' },
  { value: 'squad', label: 'Squad' },
] as const;

/** A starting slot, or a player under the heading of their section. */
type Item = Slot | { playerId: string; section: string };

/** Every change is saved as it is made. The squad keeps its order, so rows stay under the thumb. */
export function TeamSheetEditor({ day }: MatchProps): ReactElement {
  const { sheet, format, status } = day.state;
  const goBack = useGoBack(`/match/${day.match.id}`);
  const [view, setView] = useState<'squad' | 'lineup'>('lineup');
  const [slotNumber, setSlotNumber] = useState<number>();
  const [numbering, setNumbering] = useState<SheetPlace>();
  const [open, setOpen] = useState<'format' | 'share'>();
  const [askThenPick, question] = usePick(day);

  const places = new Map(sheet.map((place) => [place.playerId, place]));
  const starters = startersOf(sheet).length;
  const squad = squadOf(day.rows, day.team.id)
    .filter((player) => !player.archived || places.has(player.id))
    .sort(byName);
  const bench = sheet.filter(({ starts }) => !starts).sort((a, b) => a.shirt - b.shirt);
  const items: Record<typeof view, Item[]> = {
    squad: squad.map(({ id }) => ({ playerId: id, section: 'Squad' })),
    lineup: [
      ...slotsOf(sheet, format.playersASide),
      ...bench.map(({ playerId }) => ({ playerId, section: 'Bench' })),
      ...squad.flatMap(({ id }) => (places.has(id) ? [] : { playerId: id, section: 'Not picked' })),
    ],
  };

  const slotRow = (slot: Slot) => {
    const { number, place } = slot;
    const name = place && playerName(day, place.playerId);
    return (
      <Row
        leading={<Tile size="xs" value={place?.shirt ?? number} tone={place ? 'dark' : 'quiet'} />}
        title={name ?? slotName(slot)}
        caption={name ? slot.position : 'Tap to pick'}
        badge={place && <SelectionBadges matchId={day.match.id} playerId={place.playerId} />}
        spokenLabel={`${number} ${slotName(slot)}: ${name ?? 'pick a player'}`}
        onPress={() => setSlotNumber(number)}
      />
    );
  };
  const changeShirt = (place: SheetPlace) => {
    setSlotNumber(undefined);
    setNumbering(place);
  };

  return (
    <Screen
      title="Team sheet"
      body="list"
      onBack={goBack}
      right={
        sheet.length > 0
          ? { icon: 'share-outline', label: 'Share or print', onPress: () => setOpen('share') }
          : undefined
      }
      pinned={
        <>
          <Text
            variant="label"
            align="center"
            color={starters > format.playersASide ? 'danger' : 'secondary'}
            aria-live="polite"
          >
            {starters} of {format.playersASide} starting · {bench.length} on the bench
          </Text>
          <Pills label="Team sheet" options={views} value={view} onChange={setView} />
        </>
      }
      bottomBar={<Button grow label="Done" onPress={goBack} />}
    >
      <CardList
        items={squad.length + sheet.length > 0 ? items[view] : []}
        keyOf={(item) => ('playerId' in item ? item.playerId : String(item.number))}
        sectionOf={(item) => ('section' in item ? item.section : 'Starters')}
        empty={
          <EmptyState
            icon="people-outline"
            title="No players yet"
            message={`Add players to ${day.team.name}, then pick them here. Scoring works without them.`}
            action={{ label: 'Go to Players', onPress: () => router.dismissTo('/players') }}
          />
        }
        header={
          <>
            <MatchPrompts day={day} />
            {status !== 'scheduled' && (
              <Banner message="This is who started the match. Record a change during play as a sub." />
            )}
            {starters > format.playersASide && (
              <Banner
                tone="danger"
                message={`Only ${format.playersASide} can start. Leave some out, or move them to the bench under Squad.`}
              />
            )}
            <Card>
              <Rows>
                <Row
                  icon="options-outline"
                  title="Match format"
                  caption={formatText(format)}
                  onPress={() => setOpen('format')}
                />
              </Rows>
              <CopyLastSheet day={day} onCopied={() => setView('lineup')} />
            </Card>
          </>
        }
        renderItem={(item) =>
          'playerId' in item ? (
            <SelectionLine
              day={day}
              playerId={item.playerId}
              place={places.get(item.playerId)}
              onNumber={changeShirt}
              askThenPick={askThenPick}
            />
          ) : (
            slotRow(item)
          )
        }
      />
      {slotNumber !== undefined && (
        <SlotSheet
          day={day}
          squad={squad}
          number={slotNumber}
          onSlot={setSlotNumber}
          onShirt={changeShirt}
        />
      )}
      {question}
      {numbering && (
        <ShirtSheet day={day} place={numbering} onClose={() => setNumbering(undefined)} />
      )}
      {open === 'format' && <FormatSheet day={day} onClose={() => setOpen(undefined)} />}
      {open === 'share' && <ShareTeamSheet day={day} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
