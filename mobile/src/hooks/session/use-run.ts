import { drillsOf } from '@gainline/shared/schedule/plan';
import {
  hasBegun,
  movedBack,
  placeOf,
  resumed,
  runSchema,
  type Run,
  type RunPlace,
} from '@gainline/shared/schedule/run';
import type { Block } from '@gainline/shared/schedule/session';
import { router } from 'expo-router';
import { useNote } from '../store/use-note';
import { useNow } from '../use-now';

interface RunControls {
  /** Undefined once the last drill is done, or where there is none. */
  place: RunPlace | undefined;
  setRun: (run: Run | undefined) => Promise<void>;
  /** Goes back a drill. Undefined at the first. */
  goToPrevious: (() => void) | undefined;
  openLabel: string;
  /** Shows the Run Sheet, and starts its countdown unless it is under way. */
  open: () => void;
}

/** A session's run sheet, which belongs to this device. */
export function useRun(eventId: string, blocks: readonly Block[]): RunControls {
  const [run, setRun] = useNote(`run-sheet.${eventId}`, runSchema);
  const now = useNow(60_000);
  const place = placeOf(blocks, run, now);
  const underWay = place && hasBegun(place);
  const previous = place ? place.previous : drillsOf(blocks).at(-1);

  const open = () => {
    const first = place ?? placeOf(blocks, undefined, now);
    if (first && !underWay) void setRun(resumed(first.run, Date.now()));
    router.navigate(`/run-sheet/${eventId}`);
  };
  return {
    place,
    setRun,
    goToPrevious: run && previous && (() => void setRun(movedBack(run, previous, Date.now()))),
    open,
    openLabel: underWay ? 'Open run sheet' : 'Start run sheet',
  };
}
