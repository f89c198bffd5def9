import type { ReactElement } from 'react';
import { AlertsInvitation } from '@/components/notifications/alerts-invitation';

export function PlayerAlertsInvitation(): ReactElement {
  return <AlertsInvitation message="Get an alert when your coach publishes something new." />;
}
