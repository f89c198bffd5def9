import { idsOf } from '@gainline/shared/evaluation/round';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { extendWindows } from '@gainline/shared/evaluation/window-commands';
import { extensionForm } from '@gainline/shared/evaluation/window-form';
import { dayAfter, dayOf, timeOf } from '@gainline/shared/schedule/local-time';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { isExtensionPending } from '@/hooks/evaluation/use-pending-extension';
import { useEngine } from '@/hooks/store/use-engine';
import { useSave } from '@/hooks/store/use-record';
import { ClosingFields } from './terms-fields';

interface Props {
  windows: readonly EvaluationWindow[];
  /** Names those that an extension of only these windows passes over. */
  leftOut: (extended: readonly EvaluationWindow[]) => ReactNode;
  onClose: () => void;
}

export function ExtendSheet({ windows, leftOut, onClose }: Props): ReactElement {
  const engine = useEngine();
  const save = useSave();
  const earliest = Math.min(...windows.map(({ closesAt }) => closesAt));
  const schema = extensionForm(earliest);
  const form = useForm(schema, { day: dayAfter(dayOf(earliest), 1), time: timeOf(earliest) });
  const chosen = schema.safeParse(form.values).data?.closesAt ?? Infinity;

  // A close on the server is final, so only the server can say that an extension holds.
  const confirmOnceSynced = async (closesAt: number) => {
    await engine.sync();
    const holds = windows.some(({ id }) => engine.rows.get('windows', id)?.closesAt === closesAt);
    if (holds && !isExtensionPending(engine, windows)) showToast('Extended', 'success');
  };
  const extend = form.submit(async ({ closesAt }) => {
    await save(extendWindows(idsOf(windows), closesAt));
    onClose();
    void confirmOnceSynced(closesAt);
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
      {leftOut(windows.filter(({ closesAt }) => closesAt < chosen))}
    </ConfirmSheet>
  );
}
