import { newPassword } from '@gainline/shared/people/account';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { choosePassword } from '@/api/account';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';
import { useForm } from '@/components/ui/use-form';
import { NewPasswordField } from './new-password-field';
import { UsedLink, useLinkUsed } from './used-link';

const choiceSchema = z.object({ password: newPassword });

export function ChoosePasswordScreen(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useForm(choiceSchema, { password: '' });
  const submit = form.submit(async ({ password }) => {
    await choosePassword(token, password);
    router.replace('/');
  });
  const isUsed = useLinkUsed(token);

  if (isUsed) {
    return (
      <UsedLink advice="If you have chosen a password, sign in with it.">
        <Button
          variant="link"
          label="Get a new link"
          onPress={() => router.replace('/forgot-password')}
        />
      </UsedLink>
    );
  }
  return (
    <BrandGround
      title="Choose a password"
      message="With your e-mail, it signs you in here and on your phone."
      error={form.error}
    >
      <NewPasswordField label="Password" onSubmitEditing={submit} {...form.field('password')} />
      <Button label="Save and sign in" busy={form.busy} onPress={submit} />
    </BrandGround>
  );
}
