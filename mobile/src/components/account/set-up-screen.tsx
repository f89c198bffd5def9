import { setupSchema } from '@gainline/shared/people/account';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { setUpProgram } from '@/api/account';
import { Banner } from '@/components/ui/banner';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { NewPasswordField } from './new-password-field';
import { UsedLink, useLinkUsed } from './used-link';

export function SetUpScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useForm(setupSchema, {
    programName: '',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    teamName: '',
    name: '',
    email: '',
    password: '',
  });
  const submit = form.submit(async (setup) => {
    await setUpProgram(token, setup);
    router.replace('/');
  });
  const isUsed = useLinkUsed(token);

  if (isUsed)
    return (
      <UsedLink advice="If the program was set up, sign in. Otherwise start the server again, and it prints a new link." />
    );
  return (
    <BrandGround
      title="Set up your program"
      message="You will be its admin, and coach its first team."
    >
      <TextField
        label="Program name"
        kind="name"
        placeholder="Your club or academy"
        {...form.field('programName')}
      />
      <TextField label="First team" kind="name" placeholder="U18" {...form.field('teamName')} />
      <TextField
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timeZone')}
      />
      <TextField label="Your name" kind="name" autoComplete="name" {...form.field('name')} />
      <TextField label="E-mail" kind="email" autoComplete="username" {...form.field('email')} />
      <NewPasswordField label="Password" onSubmitEditing={submit} {...form.field('password')} />
      {form.error && <Banner tone="danger" message={form.error} />}
      <Button label="Create program" busy={form.busy} onPress={submit} />
    </BrandGround>
  );
}
