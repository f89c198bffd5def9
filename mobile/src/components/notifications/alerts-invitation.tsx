import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { useAlertPermission } from '@/hooks/notifications/use-alert-permission';

interface Props {
  /** What the alerts will be about. */
  message?: string;
  onDismiss?: () => void;
}

/** Gives the reason before the system asks its question. Shows nothing once that is answered. */
export function AlertsInvitation({
  message = 'Know when something needs you.',
  onDismiss,
}: Props): ReactElement | null {
  const [permission, ask] = useAlertPermission();
  if (permission !== 'unasked') return null;
  return (
    <Banner
      icon="notifications-outline"
      message={message}
      action={{ label: 'Turn on alerts', onPress: ask }}
      onDismiss={onDismiss}
    />
  );
}
