import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';

export function NewPasswordField(field: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      kind="password"
      autoComplete="new-password"
      hint="At least 10 characters."
      {...field}
    />
  );
}
