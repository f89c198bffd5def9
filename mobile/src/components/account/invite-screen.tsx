import * as Linking from 'expo-linking';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';
import { VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/components/ui/use-go-back';
import { appLinkTo, serverIsFixed } from '@/lib/server-address';
import { useSession } from '@/lib/session';

const QR_SIZE = 184;

/** Holds nothing but the server's address, so it needs no sign-in. */
export function InviteScreen(): ReactElement {
  const server = useSession(({ device }) => device?.server);
  const goBack = useGoBack('/');
  if (!server) return <Redirect href="/sign-in" />;
  const link = appLinkTo(server);

  return (
    <BrandGround
      title="Use the phone app"
      message="On a phone that has Gainline, scan this code. The app opens with your club's address filled in."
    >
      <VStack align="center" accessible role="img" aria-label="QR code that opens the phone app">
        <QRCode value={link} size={QR_SIZE} />
      </VStack>
      <Text selectable variant="label" align="center">
        {server}
      </Text>
      {serverIsFixed && (
        <Button icon="open-outline" label="Open the app" onPress={() => Linking.openURL(link)} />
      )}
      <Button
        variant="link"
        label={serverIsFixed ? 'Carry on in this browser' : 'Done'}
        onPress={goBack}
      />
    </BrandGround>
  );
}
