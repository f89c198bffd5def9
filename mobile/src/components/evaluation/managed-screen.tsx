import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Screen } from '@/components/ui/screen';
import { ManageSheet } from './manage-sheet';

type Props = ComponentProps<typeof Screen> & { windows: readonly EvaluationWindow[] };

/** A screen whose header opens the staff list and the lead's controls for these windows. */
export function ManagedScreen({ windows, ...screen }: Props): ReactElement {
  const [managing, setManaging] = useState(false);
  return (
    <>
      <Screen
        {...screen}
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
