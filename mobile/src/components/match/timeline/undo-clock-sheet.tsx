import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { stateWithout, undoPlay } from '@gainline/shared/match/timeline-commands';
import { clockChangeText } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useTap } from '@/hooks/match/use-tap';
import { useServerNow } from '@/hooks/store/use-server-now';
import type { MatchProps } from '../match-route';
import { playTitle } from '../play-words';

interface Props extends MatchProps {
  entry: TimelineEntry;
  onClose: () => void;
}

export function UndoClockSheet({ day, entry, onClose }: Props): ReactElement {
  const { match, state } = day;
  const tap = useTap();
  const now = useServerNow(1000);
  const after = stateWithout(state, entry);
  return (
    <ConfirmSheet
      large
      danger
      title={`Undo ${playTitle(day, entry)}?`}
      message={`${clockChangeText(state, after, now)} You can redo it from the timeline.`}
      confirmLabel="Undo it"
      cancelLabel="Keep it"
      onConfirm={() => tap(undoPlay(match.id, entry.action.id), onClose)}
      onClose={onClose}
    />
  );
}
