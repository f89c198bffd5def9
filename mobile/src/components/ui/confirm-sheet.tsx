import type { ReactElement, ReactNode } from 'react';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
  large?: boolean;
  children?: ReactNode;
}

/** Asks before something that is hard to take back. Confirming does not close it. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  danger,
  busy,
  error,
  children,
  ...sheet
}: Props): ReactElement {
  const size = sheet.large ? 'large' : 'regular';
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button grow size={size} variant="quiet" label={cancelLabel} onPress={sheet.onClose} />
          <Button
            grow
            size={size}
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }
    >
      {error ? <Banner tone="danger" message={error} /> : null}
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
