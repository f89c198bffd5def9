import type { ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { signOut } from '@/lib/session';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const pending = useSyncStatus((status) => status.pending);
  return (
    <ActionSheet
      danger
      title="Sign out?"
      message="Your teams' data is cleared from this device, and you need a signal to sign in again."
      confirmLabel={pending > 0 ? 'Sign out anyway' : 'Sign out'}
      onClose={onClose}
      onConfirm={signOut}
    >
      {pending > 0 && (
        <Banner
          tone="warning"
          title={`${pending} not sent yet`}
          message="Unsent work stays on this device, and syncs when you next sign in here. Nobody else can see or send it."
        />
      )}
    </ActionSheet>
  );
}
