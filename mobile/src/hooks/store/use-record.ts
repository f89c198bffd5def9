import type { Command } from '@gainline/shared/protocol/command';
import { showToast } from '@/components/ui/toast';
import { haptic } from '@/lib/haptics';
import { tellOtherTabs } from '@/lib/other-tabs';
import { useEngine } from './use-engine';

/** For forms: rejects with the reason where the command was not saved. */
export function useSave(): (command: Command) => Promise<boolean> {
  const engine = useEngine();
  return async (command) => {
    const recorded = await engine.record(command);
    if (!recorded.saved) throw new Error(recorded.message);
    if (recorded.changed) tellOtherTabs('outbox');
    return recorded.changed;
  };
}

export function showNotSaved({ message }: Error): false {
  haptic('error');
  showToast(message, 'danger');
  return false;
}

/** For taps: shows the reason where the command was not saved. Resolves to whether it changed anything. */
export function useRecord(): (command: Command) => Promise<boolean> {
  const save = useSave();
  return (command) => save(command).catch(showNotSaved);
}
