import { drillsOf } from '@gainline/shared/schedule/plan';
import {
  hasBegun,
  placeOf,
  runFrom,
  runSchema,
  type Run,
  type RunPlace,
} from '@gainline/shared/schedule/run';
import type { Block } from '@gainline/shared/schedule/session';
import { router } from 'expo-router';
import { useNote } from '../store/use-note';

interface RunControls {
  /** Undefined once the last drill is done, or where there is none. */
  place: RunPlace | undefined;
  setRun: (run: Run | undefined) => Promise<void>;
  openLabel: string;
  /** Shows the Run Sheet, and starts its countdown unless it is under way. */
  open: () => void;
}

/** A session's run sheet, which belongs to this device. */
export function useRun(eventId: string, blocks: readonly Block[]): RunControls {
  const [run, setRun] = useNote(`run-sheet.${eventId}`, runSchema);
  const place = placeOf(blocks, run);
  const underWay = place && hasBegun(place);
  const open = () => {
    if (!underWay) void setRun(runFrom(drillsOf(blocks)[0], Date.now()));
    // A push would open a second one for a double tap.
    router.navigate(`/run-sheet/${eventId}`);
  };
  return { place, setRun, open, openLabel: underWay ? 'Open run sheet' : 'Start run sheet' };
}
