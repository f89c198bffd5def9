import { credentialsSchema } from '@gainline/shared/people/account';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { askForLink } from '@/api/account';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';
import { useForm } from '@/components/ui/use-form';
import { useGoBack } from '@/components/ui/use-go-back';
import { serverAddressSchema } from '@/lib/server-address';
import { useSession } from '@/lib/session';
import { SignInFields } from './sign-in-fields';

const askSchema = credentialsSchema.pick({ email: true }).extend({ server: serverAddressSchema });

export function ForgotPasswordScreen(): ReactElement {
  const typed = useLocalSearchParams<{ server?: string; email?: string }>();
  const server = useSession(({ device }) => device?.server);
  const goBack = useGoBack('/sign-in');
  const [outcome, setOutcome] = useState<{ title: string; message: string }>();
  const form = useForm(askSchema, {
    server: typed.server ?? server ?? '',
    email: typed.email ?? '',
  });
  const submit = form.submit(async (asked) =>
    setOutcome(
      (await askForLink(asked))
        ? {
            title: 'Check your e-mail',
            message: `If ${asked.email} has an account, a link is on its way. It works once, for an hour.`,
          }
        : {
            title: 'Ask your admin',
            message: "This server sends no mail. Your program's admin can reset your password.",
          },
    ),
  );

  if (outcome) {
    return (
      <BrandGround {...outcome}>
        <Button label="Back to sign-in" onPress={goBack} />
      </BrandGround>
    );
  }
  return (
    <BrandGround
      title="Forgot password"
      message="We will mail you a link that sets a new one."
      error={form.error}
    >
      <SignInFields field={form.field} onNext={submit} />
      <Button label="Send link" busy={form.busy} onPress={submit} />
      <Button variant="link" label="Back to sign-in" onPress={goBack} />
    </BrandGround>
  );
}
