import type { ComponentProps, ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useForm, type Form } from '@/components/ui/use-form';

const noFields = z.object({});

/** The busy and failed states of a call to the server that has nothing to fill in. */
export function useAttempt(): Pick<Form<object, object>, 'submit' | 'busy' | 'error'> {
  return useForm(noFields, {});
}

/** Asks first, then waits for `onConfirm` and shows its failure. */
export function ActionSheet({
  onConfirm,
  children,
  ...sheet
}: ComponentProps<typeof ConfirmSheet>): ReactElement {
  const { submit, busy, error } = useAttempt();
  return (
    <ConfirmSheet {...sheet} busy={busy} onConfirm={submit(onConfirm)}>
      {error && <Banner tone="danger" message={error} />}
      {children}
    </ConfirmSheet>
  );
}
