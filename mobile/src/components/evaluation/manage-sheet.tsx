import { counted } from '@gainline/shared/agenda/when';
import { idsOf, nextDeadline } from '@gainline/shared/evaluation/round';
import { coachName, namesInWords } from '@gainline/shared/evaluation/staff-names';
import {
  isFinished,
  mayBeCancelled,
  statusAt,
  type EvaluationWindow,
} from '@gainline/shared/evaluation/window';
import { cancelWindows, takeOverWindows } from '@gainline/shared/evaluation/window-commands';
import type { Command } from '@gainline/shared/protocol/command';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Divider, VStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { CloseSheet } from './close-sheet';
import { ExtendSheet } from './extend-sheet';
import { except, LeftOut } from './left-out';
import { StaffTally } from './staff-tally';
import { closingTime } from './wording';

interface Props {
  windows: readonly EvaluationWindow[];
  onClose: () => void;
}

export function ManageSheet({ windows, onClose }: Props): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const rows = useRows();
  const record = useRecord();
  const [step, setStep] = useState<'extend' | 'close' | 'cancel' | 'takeOver'>();

  const unfinished = windows.filter((window) => !isFinished(window));
  const mine = unfinished.filter(({ leadCoachId }) => leadCoachId === userId);
  const theirs = unfinished.filter(({ leadCoachId }) => leadCoachId !== userId);
  const open = mine.filter((window) => statusAt(window, now) === 'open');
  const deadline = nextDeadline(open, now);
  const cancellable = mine.filter((window) => mayBeCancelled(rows, window));
  const scored = cancellable.filter(({ submittedBy }) => submittedBy.length > 0);
  const isWhole = cancellable.length === windows.length;

  const confirming = (command: Command, news: string) => ({
    onClose,
    onConfirm: async () => {
      if (await record(command)) showToast(news, 'success');
      onClose();
    },
  });

  const whyNot = (window: EvaluationWindow): string => {
    if (window.leadCoachId !== userId) return `Led by ${coachName(rows, window.leadCoachId)}`;
    if (step === 'cancel') return 'Has a submitted score';
    return statusAt(window, now) === 'open' ? 'Open until then already' : 'Closed already';
  };
  const leftOut = (acted: readonly EvaluationWindow[]) => (
    <LeftOut windows={except(windows, acted)} why={whyNot} />
  );

  if (step === 'extend' && open.length > 0) {
    return <ExtendSheet windows={open} leftOut={leftOut} onClose={onClose} />;
  }
  if (step === 'close') {
    return (
      <CloseSheet windows={open} onClose={onClose}>
        {leftOut(open)}
      </CloseSheet>
    );
  }
  if (step === 'cancel') {
    return (
      <ConfirmSheet
        danger
        title={`Cancel ${counted(cancellable.length, 'evaluation')}?`}
        message="Nothing goes on a player's record. The staff are told, and each can still read their own scores."
        confirmLabel="Yes, cancel"
        cancelLabel="Keep"
        {...confirming(cancelWindows(idsOf(cancellable)), 'Cancelled')}
      >
        {scored.length > 0 && (
          <Banner
            tone="warning"
            message={`Scores were submitted for ${counted(scored.length, 'player')}. Each coach can copy theirs into the other evaluation.`}
          />
        )}
        {leftOut(cancellable)}
      </ConfirmSheet>
    );
  }
  if (step === 'takeOver') {
    const leads = [...new Set(theirs.map(({ leadCoachId }) => leadCoachId))];
    return (
      <ConfirmSheet
        title="Take over as lead?"
        message={`You will close, seal and publish in place of ${namesInWords(rows, leads, userId)}, who will be told.`}
        confirmLabel="Take over"
        {...confirming(takeOverWindows(idsOf(theirs)), 'You are now the lead')}
      />
    );
  }

  return (
    <Sheet title="Staff and options" onClose={onClose}>
      <VStack>
        <StaffTally windows={windows} />
        {open.length + cancellable.length + theirs.length > 0 && <Divider />}
        <Rows>
          {deadline && (
            <Row
              icon="time-outline"
              title="Extend"
              caption={`Closes ${closingTime(deadline, now)}`}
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
          {cancellable.length > 0 && (
            <Row
              icon="close-circle-outline"
              iconColor="danger"
              title={
                windows.length === 1
                  ? 'Cancel evaluation'
                  : isWhole
                    ? 'Cancel round'
                    : 'Cancel some evaluations'
              }
              caption={`${counted(cancellable.length, 'player')} ${scored.length > 0 ? 'opened twice, or ' : ''}with no submitted score`}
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
