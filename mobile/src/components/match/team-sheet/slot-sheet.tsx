import { fitFor, slotsOf, type Slot } from '@gainline/shared/match/positions';
import { fillSlot, pickPlayer } from '@gainline/shared/match/setup-commands';
import type { SheetPlace } from '@gainline/shared/match/team-sheet';
import type { Player } from '@gainline/shared/people/player';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SelectionBadges } from '@/components/welfare/selection-badges';
import { usePick } from '@/components/welfare/use-pick';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

export function slotName({ number, position }: Slot): string {
  return position ?? `Starter ${number}`;
}

interface Props extends MatchProps {
  squad: readonly Player[];
  number: number;
  /** Moves on to another slot, or closes. */
  onSlot: (number?: number) => void;
  onShirt: (place: SheetPlace) => void;
}

/** Offers the squad for one position, those who play there first. Filling it moves on to the next. */
export function SlotSheet({ day, squad, number, onSlot, onShirt }: Props): ReactElement | null {
  const { match, state } = day;
  const tap = useTap('select');
  const [askThenPick, question] = usePick(day);
  const slots = slotsOf(state.sheet, state.format.playersASide);
  const slot = slots[number - 1];
  if (!slot) return null;
  if (question) return question;

  const { place } = slot;
  const next = place ? undefined : slots.slice(number).find((other) => !other.place);
  const placeOf = ({ id }: Player) => state.sheet.find(({ playerId }) => playerId === id);
  const rank = (player: Player) =>
    placeOf(player)?.starts ? -1 : fitFor(slot.position, player.position);
  const offered = squad
    .filter(({ id }) => id !== place?.playerId)
    .sort((a, b) => rank(b) - rank(a));

  return (
    <Sheet
      // Starts each position at the top of its list.
      key={number}
      title={slot.position ? `${number} ${slot.position}` : slotName(slot)}
      onClose={() => onSlot()}
      footer={
        place && (
          <>
            <Button grow variant="quiet" label="Change shirt" onPress={() => onShirt(place)} />
            <Button
              grow
              variant="quiet"
              label="Leave out"
              onPress={() => tap(pickPlayer(match.id, place.playerId, 'out'), onSlot)}
            />
          </>
        )
      }
    >
      {place && (
        <Text color="secondary">{`Who plays here in place of ${playerName(day, place.playerId)}?`}</Text>
      )}
      <Rows>
        {offered.map((player) => {
          const own = placeOf(player);
          return (
            <Row
              key={player.id}
              title={player.name}
              caption={dotted(
                player.position,
                own && (own.starts ? `starts as No. ${own.shirt}` : 'on the bench'),
              )}
              captionColor={rank(player) > 0 ? 'brand' : undefined}
              badge={<SelectionBadges matchId={match.id} playerId={player.id} />}
              chevron={false}
              onPress={() =>
                askThenPick(player.id, () =>
                  tap(fillSlot(match.id, number, player.id), () => onSlot(next?.number)),
                )
              }
            />
          );
        })}
      </Rows>
    </Sheet>
  );
}
