import { lastTeamSheet, saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { welfareLabels } from '@gainline/shared/welfare/welfare-record';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

/** One tap on an empty sheet. Over players already picked, it asks first. */
export function CopyLastSheet(props: MatchProps & { onCopied: () => void }): ReactElement | null {
  const { rows, match, state } = props.day;
  const tap = useTap('success');
  const last = lastTeamSheet(rows, match.id);
  const [asking, setAsking] = useState(false);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  if (!last) return null;

  const unavailable = last.leftOut.map(
    ({ playerId, kind }) =>
      `${playerName(props.day, playerId)} (${welfareLabels[kind].toLowerCase()})`,
  );

  const copy = () =>
    tap(saveTeamSheet(match.id, last.sheet), () => {
      setAsking(false);
      setLeftOut(unavailable);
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
      {leftOut.length > 0 && <Banner tone="warning" message={`Left out: ${leftOut.join(', ')}.`} />}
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
