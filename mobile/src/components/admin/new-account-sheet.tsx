import {
  newAccountSchema,
  type AdminTeam,
  type NewAccountDetails,
} from '@gainline/shared/admin/program-overview';
import type { ReactElement } from 'react';
import { useIssueAccount } from '@/api/admin';
import { choicesOf } from '@/components/ui/choice';
import { FormSheet } from '@/components/ui/form-sheet';
import { CheckChips, RadioChips } from '@/components/ui/pills';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import type { IssuedLink } from './link-sheet';

interface Props {
  teams: AdminTeam[];
  onLink: (link: IssuedLink) => void;
  onClose: () => void;
}

const blank: NewAccountDetails = { name: '', email: '', role: 'coach', teamIds: [] };

const roles = [
  { value: 'coach', label: 'Coach' },
  { value: 'admin', label: 'Coach and admin' },
] as const;

export function NewAccountSheet({ teams, onLink, onClose }: Props): ReactElement {
  const issueAccount = useIssueAccount();
  const form = useForm(newAccountSchema, blank);
  const submit = form.submit(async (details) =>
    onLink({ name: details.name, ...(await issueAccount(details)) }),
  );
  return (
    <FormSheet
      title="Issue account"
      saveLabel="Create link"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" autoFocus {...form.field('name')} />
      <TextField label="E-mail" kind="email" onSubmitEditing={submit} {...form.field('email')} />
      <CheckChips label="Teams" options={choicesOf(teams)} {...form.field('teamIds')} />
      <RadioChips label="Role" options={roles} {...form.field('role')} />
    </FormSheet>
  );
}
