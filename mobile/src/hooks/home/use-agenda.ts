import { agendaOf } from '@gainline/shared/agenda/agenda';
import type { AgendaItem } from '@gainline/shared/agenda/agenda-item';
import { useEngine } from '../store/use-engine';
import { useRows } from '../store/use-rows';
import { useServerNow } from '../store/use-server-now';

const TICK_MS = 15_000;

/** The coach's ranked items, which move on with the clock. */
export function useAgenda(): { items: AgendaItem[]; now: number } {
  const { userId } = useEngine();
  const now = useServerNow(TICK_MS);
  const rows = useRows();
  return { items: agendaOf(rows, userId, now), now };
}
