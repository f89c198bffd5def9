import { lastTeamSheet, saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';

/** One tap on an empty sheet. Over players already picked, it asks first. */
export function CopyLastSheet(props: MatchProps & { onCopied: () => void }): ReactElement | null {
  const { rows, match, state } = props.day;
  const tap = useTap('success');
  const last = lastTeamSheet(rows, match.id);
  const [asking, setAsking] = useState(false);
  if (!last) return null;

  const copy = () =>
    tap(saveTeamSheet(match.id, last.sheet), () => {
      setAsking(false);
      props.onCopied();
    });

  return (
    <>
      <Button
        variant="quiet"
        icon="copy-outline"
        label={`Copy last match (${last.opponent})`}
        onPress={state.sheet.length === 0 ? copy : () => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Replace this team sheet?"
        message={`The players picked so far give way to the team that faced ${last.opponent}.`}
        confirmLabel="Replace"
        onConfirm={copy}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
