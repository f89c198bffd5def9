import { linkExpiresAt } from '@gainline/shared/match/live-link';
import { replaceLiveLink } from '@gainline/shared/match/setup-commands';
import * as Linking from 'expo-linking';
import { useState, type ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { HStack, VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useLiveLink } from '@/hooks/match/use-live-link';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { shareLink } from '@/lib/share-link';
import type { PanelProps } from './panel';

const QR_SIZE = 184;
const action = { grow: true, stacked: true, size: 'large' } as const;

export function LiveLinkSheet({ day, onClose }: PanelProps): ReactElement {
  const { match, event, team, state } = day;
  const tap = useTap();
  const now = useMatchNow(state.clock);
  const { url, unsent } = useLiveLink(match);
  const [replacing, setReplacing] = useState(false);

  if (now >= linkExpiresAt(state, event)) {
    return (
      <Sheet large title="The live link has expired" onClose={onClose}>
        <Text color="secondary">It worked until 24 hours after the match.</Text>
      </Sheet>
    );
  }

  if (replacing) {
    return (
      <ConfirmSheet
        large
        danger
        title="Replace the link?"
        message="The old link and QR code stop working for everyone as soon as this phone syncs. Share the new one with the families who should have it."
        confirmLabel="Replace link"
        onConfirm={() => tap(replaceLiveLink(match.id), () => setReplacing(false))}
        onClose={() => setReplacing(false)}
      />
    );
  }

  const failed = () => showToast('That did not work. Scan the code or copy the link.', 'warning');
  const share = () =>
    shareLink(`${team.name} v ${match.opponent}, live`, url).then(
      (how) => how === 'copied' && showToast('Link copied', 'success'),
      failed,
    );

  return (
    <Sheet
      large
      title="Share live link"
      onClose={onClose}
      footer={
        <HStack grow align="stretch">
          <Button {...action} icon="share-outline" label="Share" onPress={share} />
          <Button
            {...action}
            variant="quiet"
            icon="open-outline"
            label="Open"
            onPress={() => Linking.openURL(url).catch(failed)}
          />
          <Button
            {...action}
            variant="quiet"
            icon="refresh"
            label="Replace"
            onPress={() => setReplacing(true)}
          />
        </HStack>
      }
    >
      <VStack align="center" accessible role="img" aria-label="QR code of the live link">
        <QRCode value={url} size={QR_SIZE} />
      </VStack>
      <Text selectable variant="label" align="center" testID="live-link">
        {url}
      </Text>
      {unsent && (
        <Banner tone="warning" message="This link goes live when this phone next syncs." />
      )}
      <Text variant="caption" align="center">
        Anyone with the link sees the scores, clock and subs until 24 hours after the match. It
        names no scorer, and under-18s appear by shirt number only.
      </Text>
    </Sheet>
  );
}
