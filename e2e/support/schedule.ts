import { randomUUID } from 'node:crypto';
import type { TestClub } from '@gainline/api/testing/test-club';
import { createEvent, type NewEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';

/** An hour's training, unless `details` say otherwise. */
export async function addEvent(club: TestClub, details: Partial<NewEvent> = {}): Promise<string> {
  const { start = Date.now() + 3_600_000 } = details;
  const usual = { type: 'training', title: 'U18 training', location: 'Pitch 2' } as const;
  const event = { ...usual, id: randomUUID(), teamId: club.teamId, start, end: start + 3_600_000 };
  await club.run(club.admin, createEvent({ ...event, ...details }));
  return event.id;
}

/** A training whose blocks hold these drills, each with its minutes. */
export async function addPlannedTraining(
  club: TestClub,
  plan: Record<string, Record<string, number>>,
): Promise<string> {
  const id = await addEvent(club);
  const blocks = Object.entries(plan).map(([name, drills]) => ({
    id: randomUUID(),
    name,
    drills: Object.entries(drills).map(([drill, minutes]) => ({
      id: randomUUID(),
      name: drill,
      minutes,
      points: `Talk early in ${drill}\nStay square`,
      equipment: 'Cones',
    })),
  }));
  await club.run(club.admin, saveSession(id, { title: 'Quick ball', blocks }, 0));
  return id;
}
