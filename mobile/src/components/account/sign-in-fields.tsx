import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import type { Form } from '@/components/ui/use-form';
import { serverIsFixed } from '@/lib/server-address';

interface Props {
  field: Form<{ server: string; email: string }, unknown>['field'];
  /** What the keyboard's return key does after the e-mail. */
  onNext: () => void;
}

/** Who is signing in, and where. Only a phone asks where: the web version knows its server. */
export function SignInFields({ field, onNext }: Props): ReactElement {
  return (
    <>
      {!serverIsFixed && (
        <TextField
          label="Club server"
          kind="url"
          placeholder="gainline.example.org"
          {...field('server')}
        />
      )}
      <TextField
        label="E-mail"
        kind="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={onNext}
        {...field('email')}
      />
    </>
  );
}
