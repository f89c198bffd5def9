import { playerName } from '@gainline/shared/people/squad';
import { doubtsAbout } from '@gainline/shared/welfare/selection';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { MatchDay } from '@/hooks/match/use-match-day';

/** Calls `pick`, after a question where a player who is new to the team sheet needs one. */
export type AskThenPick = (playerId: string, pick: () => void) => void;

export function usePick({
  rows,
  match,
}: MatchDay): [AskThenPick, question: ReactElement | undefined] {
  const [asked, ask] = useState<{ playerId: string; doubts: string[]; pick: () => void }>();

  const askThenPick: AskThenPick = (playerId, pick) => {
    const isNew = !match.sheet.some((place) => place.playerId === playerId);
    const doubts = isNew ? doubtsAbout(rows, match.id, playerId) : [];
    if (doubts.length > 0) ask({ playerId, doubts, pick });
    else pick();
  };

  const question = asked && (
    <ConfirmSheet
      title={`Pick ${playerName(rows, asked.playerId)}?`}
      message={asked.doubts.join(' ')}
      confirmLabel="Pick anyway"
      onConfirm={() => {
        ask(undefined);
        asked.pick();
      }}
      onClose={() => ask(undefined)}
    />
  );
  return [askThenPick, question];
}
