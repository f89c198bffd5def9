import {
  CODE_MINUTES,
  codeAnswerSchema,
  codeRequestSchema,
  dobAnswerSchema,
} from '@gainline/shared/pathway/player-sign-in';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { requestCode, verifyCode, verifyDob, type Applicant } from '@/api/pathway-sign-in';
import { SignInFields } from '@/components/account/sign-in-fields';
import { useOfferedServer } from '@/components/account/use-offered-server';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useGoBack } from '@/components/ui/use-go-back';
import { forgetAwaitedCode, readAwaitedCode } from '@/lib/awaited-code';
import { useBackButton } from '@/lib/back-button';
import { serverAddressSchema } from '@/lib/server-address';
import { useSession } from '@/lib/session';

const applicantSchema = codeRequestSchema.extend({ server: serverAddressSchema });

type Progress = Applicant &
  ({ step: 'email' } | { step: 'code' } | { step: 'dob'; ticket: string });

interface StepProps {
  applicant: Applicant;
  goTo: (progress: Progress) => void;
}

export function PlayerSignInScreen(): ReactElement {
  const device = useSession((state) => state.device);
  const { server } = useOfferedServer();
  const [progress, setProgress] = useState<Progress>({
    step: 'email',
    server,
    email: '',
  });
  useEffect(() => {
    void readAwaitedCode().then((awaited) => awaited && setProgress({ ...awaited, step: 'code' }));
  }, []);
  const goTo = (next: Progress) => {
    if (next.step === 'email') void forgetAwaitedCode();
    setProgress(next);
  };
  const applicant = { server: progress.server, email: progress.email };
  // A code works once, so there is no going back to it from the date of birth.
  useBackButton(progress.step !== 'email', () => goTo({ ...applicant, step: 'email' }));

  if (device?.session)
    return <Redirect href={device.session.kind === 'player' ? '/pathway' : '/'} />;
  const props = { applicant, goTo };
  if (progress.step === 'email') return <EmailStep {...props} />;
  if (progress.step === 'code') return <CodeStep {...props} />;
  return <DobStep {...props} ticket={progress.ticket} />;
}

function EmailStep({ applicant, goTo }: StepProps): ReactElement {
  const goBack = useGoBack('/sign-in');
  const form = useForm(applicantSchema, applicant);
  const submit = form.submit(async (entered) => {
    await requestCode(entered);
    goTo({ ...entered, step: 'code' });
  });
  return (
    <BrandGround
      title="Player sign-in"
      message="You need no account. Enter the e-mail that your coach has on file, and we will send you a code."
      error={form.error}
    >
      <SignInFields field={form.field} onNext={submit} />
      <Button label="Send code" busy={form.busy} onPress={submit} />
      <Button variant="link" label="Are you a coach?" onPress={goBack} />
    </BrandGround>
  );
}

function CodeStep({ applicant, goTo }: StepProps): ReactElement {
  const form = useForm(codeAnswerSchema, { code: '' });
  const submit = form.submit(async ({ code }) =>
    goTo({ ...applicant, step: 'dob', ticket: await verifyCode(applicant, code) }),
  );
  return (
    <BrandGround
      title="Enter your code"
      message={`If a pathway is shared with ${applicant.email}, a code is on its way. It lasts ${CODE_MINUTES} minutes.`}
      error={form.error}
    >
      <TextField
        label="6-digit code"
        kind="code"
        autoFocus
        onSubmitEditing={submit}
        {...form.field('code')}
      />
      <Button label="Continue" busy={form.busy} onPress={submit} />
      <Button
        variant="link"
        label="Get a new code"
        onPress={() => goTo({ ...applicant, step: 'email' })}
      />
    </BrandGround>
  );
}

function DobStep({ applicant, goTo, ticket }: StepProps & { ticket: string }): ReactElement {
  const form = useForm(dobAnswerSchema, { dob: '' });
  const submit = form.submit(({ dob }) => verifyDob(applicant, ticket, dob));
  return (
    <BrandGround
      title="One last check"
      message="Confirm that this is your pathway."
      error={form.error}
    >
      <DateField yearFirst label="Date of birth" {...form.field('dob')} />
      <Button label="Open my pathway" busy={form.busy} onPress={submit} />
      <Button
        variant="link"
        label="Start again"
        onPress={() => goTo({ ...applicant, step: 'email' })}
      />
    </BrandGround>
  );
}
