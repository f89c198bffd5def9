import type { Command } from '@gainline/shared/protocol/command';
import { haptic, type HapticKind } from '@/lib/haptics';
import { showNotSaved, useSave } from '../store/use-record';

type Tap = (command: Command, onSaved?: () => void) => Promise<unknown>;

/** Records a command. The haptic and `onSaved` follow only once it is in storage, or already was. */
export function useTap(feel: HapticKind = 'impact'): Tap {
  const save = useSave();
  return (command, onSaved) =>
    save(command).then((changed) => {
      if (changed) haptic(feel);
      onSaved?.();
    }, showNotSaved);
}
