import type { ReactElement, ReactNode } from 'react';
import { Banner } from './banner';
import { Button } from './button';
import { VStack } from './layout';
import { Sheet } from './sheet';

interface Props {
  title: string;
  saveLabel: string;
  form: { dirty: boolean; busy: boolean; error: string | undefined };
  onSave: () => void;
  onClose: () => void;
  /** Stays in sight above the button, as a failed save does. */
  warning?: string;
  children: ReactNode;
}

/** A short form. It asks before what was typed is lost. */
export function FormSheet({
  saveLabel,
  form,
  onSave,
  warning,
  children,
  ...sheet
}: Props): ReactElement {
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      footer={
        <VStack grow>
          {form.error ? <Banner tone="danger" message={form.error} /> : null}
          {warning ? <Banner tone="warning" message={warning} /> : null}
          <Button label={saveLabel} busy={form.busy} onPress={onSave} />
        </VStack>
      }
    >
      {children}
    </Sheet>
  );
}
