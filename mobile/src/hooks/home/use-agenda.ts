import { agendaOf } from '@gainline/shared/agenda/agenda';
import type { AgendaItem } from '@gainline/shared/agenda/agenda-item';
import { useDeferredValue } from 'react';
import { useEngine } from '../store/use-engine';
import { useRows } from '../store/use-rows';
import { useServerNow } from '../store/use-server-now';

const TICK_MS = 15_000;

/** The coach's ranked items, which move on with the clock. */
export function useAgenda(): { items: AgendaItem[]; now: number } {
  const { userId } = useEngine();
  const now = useServerNow(TICK_MS);
  // Home stays mounted under Match Command, whose taps must not wait for it.
  const rows = useDeferredValue(useRows());
  return { items: agendaOf(rows, userId, now), now };
}
