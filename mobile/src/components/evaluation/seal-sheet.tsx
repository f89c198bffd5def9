import { counted } from '@gainline/shared/agenda/when';
import { tallyByCoach } from '@gainline/shared/evaluation/round';
import { namesInWords } from '@gainline/shared/evaluation/staff-names';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement, ReactNode } from 'react';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import { useSeal } from '@/hooks/evaluation/use-seal-choices';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';

/** A window and its submissions as the lead saw them on asking to seal. */
export interface Seen {
  window: EvaluationWindow;
  basedOn: string[];
}

interface Props {
  seen: readonly Seen[];
  onClose: () => void;
  children: ReactNode;
}

export function SealSheet({ seen, onClose, children }: Props): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const seal = useSeal();
  const behind = tallyByCoach(seen.map(({ window }) => window))
    .filter(({ submitted, asked }) => submitted < asked)
    .map(({ coachId }) => coachId);

  const confirm = async () => {
    await seal(seen.map(({ window, basedOn }) => ({ windowId: window.id, basedOn })));
    onClose();
  };
  return (
    <ActionSheet
      title={seen.length > 1 ? `Seal ${counted(seen.length, 'evaluation')}?` : 'Seal for good?'}
      message="A seal goes on the player's record and can never be changed. A mistake takes a new evaluation to correct."
      confirmLabel="Seal"
      cancelLabel="Not yet"
      onConfirm={confirm}
      onClose={onClose}
    >
      {behind.length > 0 && (
        <Banner
          tone="warning"
          title={`${seen.length > 1 ? 'Some not' : 'Not'} submitted by ${namesInWords(rows, behind, userId)}`}
          message="A score that arrives after the seal is kept beside it, but does not count."
        />
      )}
      {children}
    </ActionSheet>
  );
}
