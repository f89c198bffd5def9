import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { standardId } from '@gainline/shared/standard/standard';
import { useRow, useRows } from '../store/use-rows';
import { useServerNow } from '../store/use-server-now';

/** Everything that reviews and lists read. It changes at every tap, so scoring rows avoid it. */
export function useEvaluationRows(): RowReader {
  return useRows();
}

/** Often enough for a screen to notice its window closing. */
export function useWindowClock(): number {
  return useServerNow(5_000);
}

export function usePillars(standardVersion: number | undefined): Pillar[] | undefined {
  return useRow('standards', standardVersion ? standardId(standardVersion) : null)?.pillars;
}
