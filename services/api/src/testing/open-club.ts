import { onTestFinished } from 'vitest';
import { TestClub } from './test-club';

/** A club that closes itself when the running test ends. */
export async function openClub(...options: Parameters<typeof TestClub.open>): Promise<TestClub> {
  const club = await TestClub.open(...options);
  onTestFinished(() => club.close());
  return club;
}
