import type { Pillar } from '@gainline/shared/standard/pillar';
import { standardId } from '@gainline/shared/standard/standard';
import { useRow } from '../store/use-rows';
import { useServerNow } from '../store/use-server-now';

/** Often enough for a screen to notice its window closing. */
export function useWindowClock(): number {
  return useServerNow(5_000);
}

export function usePillars(standardVersion: number | undefined): Pillar[] | undefined {
  return useRow('standards', standardVersion ? standardId(standardVersion) : null)?.pillars;
}
