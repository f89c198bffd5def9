import { pickPlayer, type SheetRole } from '@gainline/shared/match/setup-commands';
import type { SheetPlace } from '@gainline/shared/match/team-sheet';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Tile } from '@/components/ui/tile';
import { SelectionBadges } from '@/components/welfare/selection-badges';
import type { AskThenPick } from '@/components/welfare/use-pick';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

interface Props extends MatchProps {
  playerId: string;
  place: SheetPlace | undefined;
  onNumber: (place: SheetPlace) => void;
  askThenPick: AskThenPick;
}

export function SelectionLine({
  day,
  playerId,
  place,
  onNumber,
  askThenPick,
}: Props): ReactElement {
  const tap = useTap('select');
  const name = playerName(day, playerId);
  const position = day.rows.get('players', playerId)?.position;

  const toggle = (role: SheetRole, label: string) => {
    const chosen = place?.starts === (role === 'starter');
    return (
      <Button
        size="small"
        variant={chosen ? 'primary' : 'quiet'}
        label={label}
        spokenLabel={chosen ? `${label}: ${name} is picked. Leave out` : `${label} ${name}`}
        onPress={() =>
          askThenPick(playerId, () =>
            tap(pickPlayer(day.match.id, playerId, chosen ? 'out' : role)),
          )
        }
      />
    );
  };

  return (
    <Row
      leading={
        <Tile size="xs" value={place?.shirt ?? '–'} tone={place?.starts ? 'dark' : 'quiet'} />
      }
      title={name}
      caption={position ?? undefined}
      badge={<SelectionBadges matchId={day.match.id} playerId={playerId} />}
      chevron={false}
      onPress={place && (() => onNumber(place))}
      spokenLabel={place && `${place.shirt} ${name}. Change shirt number`}
      action={
        <HStack gap="xs">
          {toggle('starter', 'Start')}
          {toggle('bench', 'Bench')}
        </HStack>
      }
    />
  );
}
