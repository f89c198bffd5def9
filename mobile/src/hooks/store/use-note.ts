import type { z } from 'zod';
import { showToast } from '@/components/ui/toast';
import { useEngine, useFromEngine } from './use-engine';

export function sayNotSaved(): void {
  showToast('Not saved. This device may be full.', 'danger');
}

/** A value kept for this coach on this device alone. Setting undefined removes it. */
export function useNote<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { notes } = useEngine();
  const stored = useFromEngine((engine) => engine.notes.get(name));
  const set = (value: Value | undefined): Promise<void> =>
    notes.set(name, value).catch(sayNotSaved);
  return [stored === undefined ? undefined : schema.safeParse(stored).data, set];
}
