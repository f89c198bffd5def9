import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet } from './confirm-sheet';
import { useAttempt } from './use-form';

/** Asks first, then waits for `onConfirm` and shows its failure. */
export function ActionSheet({
  onConfirm,
  ...sheet
}: ComponentProps<typeof ConfirmSheet>): ReactElement {
  const { submit, busy, error } = useAttempt();
  return <ConfirmSheet {...sheet} busy={busy} error={error} onConfirm={submit(onConfirm)} />;
}
