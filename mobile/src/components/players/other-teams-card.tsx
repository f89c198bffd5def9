import type { Player } from '@gainline/shared/people/player';
import { setAlsoPlaysFor } from '@gainline/shared/people/player-commands';
import { byName } from '@gainline/shared/people/player-search';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/check-row';
import { toggled } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useRecord } from '@/hooks/store/use-record';
import { useAllRows } from '@/hooks/store/use-rows';

export function OtherTeamsCard({ player }: { player: Player }): ReactElement | null {
  const others = useAllRows('teams')
    .filter(
      ({ id, archived }) => id !== player.teamId && (!archived || player.alsoPlaysFor.includes(id)),
    )
    .sort(byName);
  const isHomeCoach = useMyTeams().some(({ id }) => id === player.teamId);
  const [choosing, setChoosing] = useState(false);
  if (others.length === 0) return null;

  const names = others.flatMap(({ id, name }) => (player.alsoPlaysFor.includes(id) ? name : []));
  const action = {
    label: 'Change',
    spokenLabel: 'Change other teams',
    onPress: () => setChoosing(true),
  };
  return (
    <Card title="Also plays for" action={isHomeCoach ? action : undefined}>
      <Text color={names.length > 0 ? 'text' : 'secondary'}>
        {names.join(', ') || 'No other team'}
      </Text>
      {choosing && <TeamsSheet player={player} teams={others} onClose={() => setChoosing(false)} />}
    </Card>
  );
}

interface SheetProps {
  player: Player;
  teams: { id: string; name: string }[];
  onClose: () => void;
}

function TeamsSheet({ player, teams, onClose }: SheetProps): ReactElement {
  const record = useRecord();
  const [opened] = useState(player.alsoPlaysFor);
  const [chosen, setChosen] = useState(opened);
  return (
    <ConfirmSheet
      title="Also plays for"
      message={`The coaches of these teams can pick and evaluate ${player.name}, and see the whole record.`}
      confirmLabel="Save teams"
      onConfirm={() => record(setAlsoPlaysFor(player.id, chosen, opened)).then(onClose)}
      onClose={onClose}
    >
      <Rows>
        {teams.map(({ id, name }) => (
          <CheckRow
            key={id}
            title={name}
            value={chosen.includes(id)}
            onChange={() => setChosen(toggled(chosen, id))}
          />
        ))}
      </Rows>
    </ConfirmSheet>
  );
}
