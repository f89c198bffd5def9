import { counted } from '@gainline/shared/agenda/when';
import { publishEvaluations } from '@gainline/shared/evaluation/seal-commands';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';

interface Props {
  windows: readonly EvaluationWindow[];
  onClose: () => void;
  children?: ReactNode;
}

export function PublishSheet({ windows, onClose, children }: Props): ReactElement {
  const rows = useRows();
  const record = useRecord();
  const many = windows.length > 1;
  const unshared = windows.filter(({ playerId }) => !rows.get('players', playerId)?.pathwayShared);
  const publish = async () => {
    if (await record(publishEvaluations(windows.map(({ id }) => id)))) {
      showToast('Published', 'success');
    }
    onClose();
  };
  return (
    <ConfirmSheet
      title={many ? `Publish ${counted(windows.length, 'evaluation')}?` : 'Publish to the player?'}
      message="A player sees the final bands, their descriptors and the summary, and never one coach's scores or comments. Publishing cannot be taken back."
      confirmLabel="Publish"
      cancelLabel="Not yet"
      onConfirm={publish}
      onClose={onClose}
    >
      {unshared.length > 0 && (
        <Banner
          title={`${many ? counted(unshared.length, 'player') : 'This player'} cannot read it in the app yet`}
          message="That takes an adult whose pathway is shared. Give them the printed report."
        />
      )}
      {children}
    </ConfirmSheet>
  );
}
