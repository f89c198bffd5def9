import { credentialsSchema, newPassword } from '@gainline/shared/people/account';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { changePassword } from '@/api/account';
import { ApiError } from '@/api/call-server';
import { NewPasswordField } from '@/components/account/new-password-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';

const passwordsSchema = z.object({
  current: credentialsSchema.shape.password,
  password: newPassword,
});

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm(passwordsSchema, { current: '', password: '' });
  const submit = form.submit((passwords) =>
    changePassword(passwords).then(
      () => {
        onClose();
        showToast('Password changed. Your other devices are signed out.', 'success');
      },
      (error) => {
        if (!(error instanceof ApiError && error.code === 'wrongCredentials')) throw error;
        form.setError('current', 'This is not your current password.');
      },
    ),
  );

  return (
    <FormSheet
      title="Change password"
      saveLabel="Save password"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField
        label="Current password"
        kind="password"
        autoComplete="current-password"
        {...form.field('current')}
      />
      <NewPasswordField label="New password" onSubmitEditing={submit} {...form.field('password')} />
    </FormSheet>
  );
}
