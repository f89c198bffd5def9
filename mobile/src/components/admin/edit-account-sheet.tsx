import { accountDetailsSchema } from '@gainline/shared/admin/corrections';
import type { AdminAccount } from '@gainline/shared/admin/program-overview';
import { changedFields } from '@gainline/shared/protocol/changed-fields';
import { useState, type ReactElement } from 'react';
import { useCorrectAccount, useResetPassword } from '@/api/admin';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import type { IssuedLink } from './link-sheet';

interface Props {
  account: AdminAccount;
  onLink: (link: IssuedLink) => void;
  onClose: () => void;
}

export function EditAccountSheet({ account, onLink, onClose }: Props): ReactElement {
  const { id, hasPassword } = account;
  const [correct, makeLink] = [useCorrectAccount(), useResetPassword()];
  const [opened] = useState({ name: account.name, email: account.email });
  const form = useForm(accountDetailsSchema, opened);
  const submit = form.submit(async (details) => {
    const changes = changedFields(opened, details);
    if (changes) await correct({ id, ...changes });
    if (changes?.email && !hasPassword) onLink({ name: details.name, ...(await makeLink(id)) });
    else onClose();
  });
  return (
    <FormSheet
      title="Edit account"
      saveLabel="Save account"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" {...form.field('name')} />
      <TextField
        label="E-mail"
        kind="email"
        hint={
          hasPassword
            ? 'They sign in with this address. Their password stays.'
            : 'A new address gets a new link, and the earlier one stops working.'
        }
        onSubmitEditing={submit}
        {...form.field('email')}
      />
    </FormSheet>
  );
}
