import { programDay } from '@gainline/shared/people/player';
import { useRows } from '../store/use-rows';
import { useServerNow } from '../store/use-server-now';

/** The day, YYYY-MM-DD, in the program's time zone. */
export function useToday(): string {
  return programDay(useRows(), useServerNow(60_000));
}
