import { useState, type ReactElement } from 'react';
import { usePathway } from '@/api/pathway';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { signOut } from '@/lib/session';
import { PlayerAlertsInvitation } from './player-alerts-invitation';

/** It needs no pathway, so that a player can sign out with sharing off or with no signal. */
export function PlayerAccountScreen(): ReactElement {
  const player = usePathway().data?.player;
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title="Settings" right="none">
      {player && (
        <Card title="Signed in as">
          <Rows>
            <Row
              icon="person-outline"
              title={player.name}
              caption={`${player.teamName} · ${player.programName}`}
            />
          </Rows>
        </Card>
      )}
      <PlayerAlertsInvitation />
      <Card title="Your data">
        <Text color="secondary">
          Your pathway is read from your club each time, and is not stored on this device. Ask your
          coach to correct your details, or for a copy of all that the club holds on you.
        </Text>
      </Card>
      <Button
        variant="outline"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setLeaving(true)}
      />
      <ActionSheet
        visible={leaving}
        title="Sign out?"
        message="You will need a new code to sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}
