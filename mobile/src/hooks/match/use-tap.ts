import type { Command } from '@gainline/shared/protocol/command';
import { haptic, type HapticKind } from '@/lib/haptics';
import { useRecord } from '../store/use-record';

type Tap = (command: Command, onSaved?: () => void) => Promise<void>;

/** Records a command. The haptic and `onSaved` follow only once it is in storage. */
export function useTap(feel: HapticKind = 'impact'): Tap {
  const record = useRecord();
  return async (command, onSaved) => {
    if (!(await record(command))) return;
    haptic(feel);
    onSaved?.();
  };
}
