import type { ReactElement } from 'react';
import { NotOnDevice } from '@/components/sync/not-on-device';

export function MissingEvent({ title }: { title: string }): ReactElement {
  return (
    <NotOnDevice
      title={title}
      tab="calendar"
      message="It may not have synced yet, or it belongs to a team that you do not coach."
    />
  );
}
