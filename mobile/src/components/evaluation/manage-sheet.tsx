import { counted } from '@gainline/shared/agenda/when';
import { namesInWords } from '@gainline/shared/evaluation/staff-names';
import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import {
  cancelWindows,
  closeWindows,
  takeOverWindows,
} from '@gainline/shared/evaluation/window-commands';
import type { Command } from '@gainline/shared/protocol/command';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Divider, VStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { ExtendSheet } from './extend-sheet';
import { StaffTally } from './staff-tally';
import { closingTime } from './wording';

interface Props {
  windows: readonly EvaluationWindow[];
  onClose: () => void;
}

const idsOf = (windows: readonly EvaluationWindow[]): string[] => windows.map(({ id }) => id);

export function ManageSheet({ windows, onClose }: Props): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const rows = useRows();
  const record = useRecord();
  const [step, setStep] = useState<'extend' | 'close' | 'cancel' | 'takeOver'>();

  const unfinished = windows.filter(({ status }) => !['published', 'cancelled'].includes(status));
  const mine = unfinished.filter(({ leadCoachId }) => leadCoachId === userId);
  const theirs = unfinished.filter(({ leadCoachId }) => leadCoachId !== userId);
  const open = mine.filter((window) => statusAt(window, now) === 'open');
  const unscored = mine.filter(({ submittedBy }) => submittedBy.length === 0);

  const confirming = (command: Command, news: string) => ({
    onClose,
    onConfirm: async () => {
      if (await record(command)) showToast(news, 'success');
      onClose();
    },
  });

  if (step === 'extend' && open.length > 0) return <ExtendSheet windows={open} onClose={onClose} />;
  if (step === 'close') {
    return (
      <ConfirmSheet
        title="Close scoring now?"
        message="It cannot be reopened, and drafts will not count. Scores already submitted on a phone with no signal still count if they arrive before the seal."
        confirmLabel="Close now"
        cancelLabel="Keep it open"
        {...confirming(closeWindows(idsOf(open)), 'Scoring is closed')}
      >
        <StaffTally windows={open} />
      </ConfirmSheet>
    );
  }
  if (step === 'cancel') {
    return (
      <ConfirmSheet
        danger
        title={`Cancel ${counted(unscored.length, 'evaluation')}?`}
        message="Drafts will not count, and nothing goes on a player's record. An evaluation with a submitted score is never cancelled."
        confirmLabel="Yes, cancel"
        cancelLabel="Keep"
        {...confirming(cancelWindows(idsOf(unscored)), 'Cancelled')}
      />
    );
  }
  if (step === 'takeOver') {
    const leads = [...new Set(theirs.map(({ leadCoachId }) => leadCoachId))];
    return (
      <ConfirmSheet
        title="Take over as lead?"
        message={`You will close, seal and publish in place of ${namesInWords(rows, leads, userId)}.`}
        confirmLabel="Take over"
        {...confirming(takeOverWindows(idsOf(theirs)), 'You are now the lead')}
      />
    );
  }

  return (
    <Sheet title="Staff and options" onClose={onClose}>
      <VStack>
        <StaffTally windows={windows} />
        {open.length + unscored.length + theirs.length > 0 && <Divider />}
        <Rows>
          {open[0] && (
            <Row
              icon="time-outline"
              title="Extend"
              caption={`Closes ${closingTime(open[0].closesAt, now)}`}
              onPress={() => setStep('extend')}
            />
          )}
          {open.length > 0 && (
            <Row
              icon="stop-circle-outline"
              title="Close early"
              caption="End scoring and start the review"
              onPress={() => setStep('close')}
            />
          )}
          {unscored.length > 0 && (
            <Row
              icon="close-circle-outline"
              iconColor="danger"
              title={windows.length > 1 ? 'Cancel unscored evaluations' : 'Cancel evaluation'}
              caption={`${counted(unscored.length, 'player')} with no submitted score`}
              onPress={() => setStep('cancel')}
            />
          )}
          {theirs.length > 0 && (
            <Row
              icon="swap-horizontal-outline"
              title="Take over as lead"
              caption="For when the lead is away"
              onPress={() => setStep('takeOver')}
            />
          )}
        </Rows>
      </VStack>
    </Sheet>
  );
}
