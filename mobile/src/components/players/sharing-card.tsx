import { sharingObstacle, type Player } from '@gainline/shared/people/player';
import { sharePathway, stopSharing } from '@gainline/shared/people/player-commands';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/check-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/hooks/store/use-record';
import { useSyncStatus, useWaitingWork } from '@/hooks/store/use-sync-status';

export function SharingCard({ player, today }: { player: Player; today: string }): ReactElement {
  const { id, name, email, pathwayShared } = player;
  const record = useRecord();
  // The address stays as it was shown, so the write names the one that the coach confirmed.
  const [shown, setShown] = useState<string | null>(null);
  const obstacle = pathwayShared ? undefined : sharingObstacle(player, today);
  const online = useSyncStatus(({ connection }) => connection.state === 'online');
  const unsent = useWaitingWork().some(({ entries }) =>
    entries.some(({ payload }) => payload.id === id && 'shareWith' in payload),
  );
  const state = pathwayShared
    ? `Shared with ${email}. Turning it off hides everything.`
    : 'Lets them read their published evaluations, schedule, goals, matches and tests.';

  return (
    <Card title="Pathway">
      <Rows>
        <ToggleRow
          title="Share pathway"
          caption={obstacle ?? state}
          value={pathwayShared}
          disabled={obstacle !== undefined}
          onChange={(on) => (on ? setShown(email) : record(stopSharing(id)))}
        />
      </Rows>
      {unsent && !online && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="This takes effect for the player once you have a signal."
        />
      )}
      {shown !== null && (
        <ConfirmSheet
          title="Is this their own address?"
          confirmLabel="Yes, share"
          onConfirm={() => record(sharePathway(id, shown)).then(() => setShown(null))}
          onClose={() => setShown(null)}
        >
          <Text variant="strong">{shown}</Text>
          <Text color="secondary">
            {`Sign-in codes go to this address. Share only if it belongs to ${name}, and not to a parent or anyone else.`}
          </Text>
        </ConfirmSheet>
      )}
    </Card>
  );
}
