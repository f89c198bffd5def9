import { hasUnsubmittedWork } from '@gainline/shared/evaluation/may-score';
import { progressOf } from '@gainline/shared/evaluation/my-score';
import { idsOf } from '@gainline/shared/evaluation/round';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { closeWindows } from '@gainline/shared/evaluation/window-commands';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useSubmitAll } from '@/hooks/evaluation/use-submit-all';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { StaffTally } from './staff-tally';
import { playerNames } from './wording';

interface Props {
  windows: readonly EvaluationWindow[];
  onClose: () => void;
  children: ReactNode;
}

export function CloseSheet({ windows, onClose, children }: Props): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const record = useRecord();
  const submitAll = useSubmitAll();
  const unsubmitted = windows.filter((window) => hasUnsubmittedWork(rows, window, userId));
  const ready = unsubmitted.filter((window) => progressOf(rows, window, userId).ready);

  const close = async () => {
    if (await record(closeWindows(idsOf(windows)))) showToast('Scoring is closed', 'success');
    onClose();
  };
  return (
    <ConfirmSheet
      title="Close scoring now?"
      message="It cannot be reopened. A coach who has not seen the others' scores can still submit until the seal, marked late."
      confirmLabel={unsubmitted.length > 0 ? 'Close anyway' : 'Close now'}
      cancelLabel="Keep it open"
      onConfirm={close}
      onClose={onClose}
    >
      {unsubmitted.length > 0 && (
        <Banner
          tone="warning"
          title="You have scores that are not submitted"
          message={playerNames(rows, unsubmitted)}
        />
      )}
      {ready.length > 0 && (
        <Button
          variant="outline"
          label={`Submit my ${ready.length} first`}
          onPress={async () => (await submitAll(ready)) || onClose()}
        />
      )}
      {children}
      <StaffTally windows={windows} />
    </ConfirmSheet>
  );
}
