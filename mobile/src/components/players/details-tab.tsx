import { ageOn } from '@gainline/shared/people/age';
import type { Player } from '@gainline/shared/people/player';
import { setArchived } from '@gainline/shared/people/player-commands';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dateInFull } from '@/components/progress/dates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { HStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';
import { useToday } from '@/hooks/players/use-today';
import { useRecord } from '@/hooks/store/use-record';
import { useRow } from '@/hooks/store/use-rows';
import { OtherTeamsCard } from './other-teams-card';
import { PlayerSheet } from './player-sheet';
import { SharingCard } from './sharing-card';

export function DetailsTab({ player }: { player: Player }): ReactElement {
  const record = useRecord();
  const today = useToday();
  const team = useRow('teams', player.teamId);
  const [sheet, setSheet] = useState<'edit' | 'archive'>();
  const close = () => setSheet(undefined);
  const facts = {
    Name: player.name,
    Team: team?.name,
    Position: player.position,
    Born: `${dateInFull(player.dob)} (age ${ageOn(today, player.dob)})`,
    'E-mail': player.email,
  };

  return (
    <>
      <SharingCard player={player} today={today} />
      <Card
        title="Details"
        action={{ label: 'Edit', spokenLabel: 'Edit details', onPress: () => setSheet('edit') }}
      >
        <Rows>
          {Object.entries(facts).map(([label, fact]) => (
            <HStack key={label} gap="md" style={styles.fact}>
              <Text color="secondary">{label}</Text>
              <Text selectable align="right" color={fact ? 'text' : 'muted'} style={styles.value}>
                {fact || 'Not given'}
              </Text>
            </HStack>
          ))}
        </Rows>
      </Card>
      <OtherTeamsCard player={player} />
      {!player.archived && (
        <Button
          variant="outline"
          icon="archive-outline"
          label="Archive player"
          onPress={() => setSheet('archive')}
        />
      )}
      {sheet === 'edit' && <PlayerSheet player={player} onClose={close} />}
      <ConfirmSheet
        danger
        visible={sheet === 'archive'}
        title={`Archive ${player.name}?`}
        message={`They leave the squad list${player.pathwayShared ? ' and their pathway stops being shared' : ''}. Their record is kept, and you can bring them back from Archived on the Players tab.`}
        confirmLabel="Archive"
        onConfirm={() => record(setArchived(player.id, true)).then(close)}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: space.ms },
  value: { flex: 1, minWidth: 0 },
});
