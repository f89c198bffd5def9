import { topics, type Topic } from '@gainline/shared/notifications/kinds';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/check-row';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAlertPermission } from '@/hooks/notifications/use-alert-permission';
import { useNote } from '@/hooks/store/use-note';
import { MUTED_NOTE, mutedSchema } from '@/lib/push';
import { AlertsInvitation } from './alerts-invitation';

const wording: Record<Topic, { title: string; caption: string }> = {
  evaluations: { title: 'Evaluations', caption: 'Opened for you, closing soon or ready to seal' },
  players: { title: 'From players', caption: 'Requests, proposed goals and takes' },
  schedule: {
    title: 'Matches and sessions',
    caption: 'An hour before, and if your edit is replaced',
  },
};

export function NotificationSettings(): ReactElement {
  const [permission] = useAlertPermission();
  const [muted = [], setMuted] = useNote(MUTED_NOTE, mutedSchema);
  const toggle = (topic: Topic, on: boolean): Promise<void> =>
    setMuted(on ? muted.filter((each) => each !== topic) : [...muted, topic]);

  return (
    <Card title="Notifications">
      <Text variant="caption">
        Choose what alerts you on this device. The list behind the bell always shows everything.
      </Text>
      <AlertsInvitation />
      {permission === 'refused' && <Refused />}
      {permission === 'unavailable' && <Banner message="This browser cannot show alerts." />}
      <Rows>
        {topics.map((topic) => (
          <ToggleRow
            key={topic}
            {...wording[topic]}
            value={!muted.includes(topic)}
            onChange={(on) => toggle(topic, on)}
          />
        ))}
      </Rows>
    </Card>
  );
}

function Refused(): ReactElement {
  return Platform.OS === 'web' ? (
    <Banner
      tone="warning"
      message="Alerts are blocked. Allow them in this browser’s site settings."
    />
  ) : (
    <Banner
      tone="warning"
      message="Alerts are turned off for Gainline on this phone."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
