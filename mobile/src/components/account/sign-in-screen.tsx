import { credentialsSchema } from '@gainline/shared/people/account';
import { Redirect, router, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { signIn } from '@/api/account';
import { Banner } from '@/components/ui/banner';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { readAwaitedCode } from '@/lib/awaited-code';
import { serverAddressSchema, serverIsFixed } from '@/lib/server-address';
import { useSession } from '@/lib/session';
import { EndedSignIn } from './ended-sign-in';
import { SignInFields } from './sign-in-fields';
import { useOfferedServer } from './use-offered-server';
import { VanishedStoreBanner } from './vanished-store-banner';

const signInSchema = credentialsSchema.extend({ server: serverAddressSchema });

/** A path inside the app, never another site. */
const OWN_PATH = /^\/[a-z]/;

export function SignInScreen(): ReactElement {
  const offered = useOfferedServer();
  useEffect(() => {
    void readAwaitedCode().then((awaited) => awaited && router.navigate('/player-sign-in'));
  }, []);
  // An invite link can arrive while the form is showing.
  return <SignInForm key={offered.server} {...offered} />;
}

function SignInForm({ server, replaces }: ReturnType<typeof useOfferedServer>): ReactElement {
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  const device = useSession((state) => state.device);
  const form = useForm(signInSchema, {
    server,
    email: device?.lapsed?.email ?? '',
    password: '',
  });
  const password = useRef<TextInput>(null);
  const submit = form.submit(signIn);
  const typedServer = serverIsFixed ? {} : { server: form.values.server };

  if (device?.session) return <Redirect href={(OWN_PATH.test(next) ? next : '/') as Href} />;
  return (
    <BrandGround
      title="Sign in"
      message="Use the account that your program gave you."
      error={form.error}
    >
      {!form.error && <EndedSignIn />}
      <VanishedStoreBanner />
      {replaces ? (
        <Banner
          tone="warning"
          message={`The link changed your club's address from ${replaces}. Sign in only if you know the new one.`}
        />
      ) : null}
      <SignInFields field={form.field} onNext={() => password.current?.focus()} />
      <TextField
        ref={password}
        label="Password"
        kind="password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <Button label="Sign in" busy={form.busy} onPress={submit} />
      <HStack wrap justify="center" gap="xs">
        <Button
          variant="link"
          label="Forgot password"
          onPress={() =>
            router.push({
              pathname: '/forgot-password',
              params: { ...typedServer, email: form.values.email },
            })
          }
        />
        <Button
          variant="link"
          label="Are you a player?"
          onPress={() => router.push({ pathname: '/player-sign-in', params: typedServer })}
        />
      </HStack>
      {serverIsFixed && (
        <Button variant="link" label="Use the phone app" onPress={() => router.push('/invite')} />
      )}
    </BrandGround>
  );
}
