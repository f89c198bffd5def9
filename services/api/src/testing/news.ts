import type { TestClub } from './test-club';

/** The titles of a coach's or a player's notifications, in alphabetical order. */
export async function newsFor(club: TestClub, id: string): Promise<string[]> {
  const all = await club.read((rows) => rows.all('notifications'));
  return all.flatMap(({ recipientId, title }) => (recipientId === id ? title : [])).sort();
}
