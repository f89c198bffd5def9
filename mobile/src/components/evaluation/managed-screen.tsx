import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { useIsExtensionPending } from '@/hooks/evaluation/use-pending-extension';
import { ManageSheet } from './manage-sheet';

type Props = ComponentProps<typeof Screen> & { windows: readonly EvaluationWindow[] };

/** A screen whose header opens the staff list and the lead's controls for these windows. */
export function ManagedScreen({ windows, pinned, ...screen }: Props): ReactElement {
  const [managing, setManaging] = useState(false);
  const isExtending = useIsExtensionPending(windows);
  return (
    <>
      <Screen
        {...screen}
        pinned={
          isExtending ? (
            <>
              <Banner
                tone="warning"
                icon="cloud-upload-outline"
                title="Extension pending"
                message="It holds only if this device syncs before the old closing time. Your scores count either way, until the seal."
              />
              {pinned}
            </>
          ) : (
            pinned
          )
        }
        right={{
          icon: 'ellipsis-horizontal-circle-outline',
          label: 'Staff and options',
          onPress: () => setManaging(true),
        }}
      />
      {managing && <ManageSheet windows={windows} onClose={() => setManaging(false)} />}
    </>
  );
}
