import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Identity } from '@/components/evaluation/identity';
import { NotificationSettings } from '@/components/notifications/notification-settings';
import { RefusedWorkCard } from '@/components/sync/refused-work-card';
import { SyncCard } from '@/components/sync/sync-card';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/store/use-me';
import { useAllRows } from '@/hooks/store/use-rows';
import { useSession } from '@/lib/session';
import { ChangePasswordSheet } from './change-password-sheet';
import { HomeScreenCard } from './home-screen-card';
import { SignOutSheet } from './sign-out-sheet';

export function SettingsScreen(): ReactElement {
  const { isAdmin } = useMe();
  const [sheet, setSheet] = useState<'password' | 'signOut'>();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Screen title="Settings" right="none" pinned={<SignedInAs />}>
      <RefusedWorkCard />
      <SyncCard />
      <HomeScreenCard />
      <NotificationSettings />
      <Card title="Account">
        <Rows>
          {isAdmin && Platform.OS === 'web' && (
            <Row
              icon="shield-checkmark-outline"
              title="Program admin"
              caption="Coaches, teams, squad import and the Standard"
              onPress={() => router.push('/admin')}
            />
          )}
          <Row
            icon="qr-code-outline"
            title="Connect a phone"
            caption="A link and code with your club's address"
            onPress={() => router.push('/invite')}
          />
          <Row icon="key-outline" title="Change password" onPress={() => setSheet('password')} />
          <Row
            icon="log-out-outline"
            iconColor="danger"
            title="Sign out"
            onPress={() => setSheet('signOut')}
          />
        </Rows>
      </Card>
      {sheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {sheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}

function SignedInAs(): ReactElement | null {
  const session = useSession(({ device }) => device?.session);
  const [program] = useAllRows('programs');
  if (session?.kind !== 'coach') return null;
  return <Identity name={session.name} caption={dotted(session.email, program?.name)} />;
}
