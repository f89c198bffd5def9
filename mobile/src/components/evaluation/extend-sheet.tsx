import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { extendWindows } from '@gainline/shared/evaluation/window-commands';
import { extensionForm } from '@gainline/shared/evaluation/window-form';
import { dayAfter, dayOf, timeOf } from '@gainline/shared/schedule/local-time';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useSave } from '@/hooks/store/use-record';
import { ClosingFields } from './terms-fields';

interface Props {
  windows: readonly EvaluationWindow[];
  onClose: () => void;
}

export function ExtendSheet({ windows, onClose }: Props): ReactElement {
  const save = useSave();
  const latest = Math.max(...windows.map(({ closesAt }) => closesAt));
  const form = useForm(extensionForm(latest), {
    day: dayAfter(dayOf(latest), 1),
    time: timeOf(latest),
  });
  const extend = form.submit(async ({ closesAt }) => {
    await save(
      extendWindows(
        windows.map(({ id }) => id),
        closesAt,
      ),
    );
    showToast('Extended', 'success');
    onClose();
  });
  return (
    <ConfirmSheet
      title="Extend scoring"
      confirmLabel="Extend"
      busy={form.busy}
      error={form.error}
      onConfirm={extend}
      onClose={onClose}
    >
      <ClosingFields day={form.field('day')} time={form.field('time')} />
    </ConfirmSheet>
  );
}
