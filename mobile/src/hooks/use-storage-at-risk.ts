import { create } from 'zustand';
import { askToKeepStorage } from '@/lib/lasting-storage';

/** True once the browser has declined to keep this site's storage. */
export const useStorageAtRisk = create<boolean>(() => false);

/** Call it once a coach has signed in: some browsers put the question to the user. */
export async function protectStorage(): Promise<void> {
  useStorageAtRisk.setState(!(await askToKeepStorage()), true);
}
