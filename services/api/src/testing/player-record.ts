import { randomUUID } from 'node:crypto';
import { blankSheet } from '@gainline/shared/evaluation/score-sheet';
import { staffScoreId } from '@gainline/shared/evaluation/staff-score';
import { writing } from '@gainline/shared/protocol/command';
import type { TableRow } from '@gainline/shared/protocol/rows';
import { currentStandard } from '@gainline/shared/standard/standard';
import { write } from '../ledger/ledger';
import type { TestClub } from './test-club';

interface Extras {
  summary?: string;
  /** The admin's own comment, which no player may see. */
  comment?: string;
  subAttributes?: Record<string, number>;
}

/** Opens a window for an hour, which the admin leads and scores alone. Returns its id. */
export async function addWindow(club: TestClub, playerId: string): Promise<string> {
  const { admin } = club;
  const { version = 1 } = (await club.read(currentStandard)) ?? {};
  const id = randomUUID();
  const window = {
    id,
    playerId,
    roundId: null,
    roundName: null,
    requestId: null,
    closesAt: club.services.now() + 3_600_000,
    leadCoachId: admin.userId,
    raterIds: [admin.userId],
    standardVersion: version,
  };
  await club.run(admin, writing({ table: 'windows', op: 'insert', payload: window }));
  return id;
}

/** Has the admin score and seal a player on the current Standard. Returns the seal's id. */
export async function addSeal(
  club: TestClub,
  playerId: string,
  levels: number[],
  { summary = '', comment = '', subAttributes = {} }: Extras = {},
): Promise<string> {
  const { admin } = club;
  const { pillars = [] } = (await club.read(currentStandard)) ?? {};
  const finalBands = Object.fromEntries(pillars.map(({ key }, index) => [key, levels[index] ?? 1]));
  const id = await addWindow(club, playerId);
  const scoreId = staffScoreId(id, admin.userId);
  const sheet = { ...blankSheet, pillars: finalBands, subAttributes, comment };
  await club.run(
    admin,
    writing(
      {
        table: 'staffScores',
        op: 'insert',
        payload: { id: scoreId, windowId: id, sheet, submitted: true },
      },
      { table: 'windows', op: 'update', payload: { id, change: 'close' } },
    ),
  );
  const basedOn = await club.read((rows) => [
    rows.get('staffScores', scoreId)?.submission?.id ?? '',
  ]);
  const seal = { id, playerId, basedOn, finalBands, overrideReasons: {}, summary };
  await club.run(admin, writing({ table: 'seals', op: 'insert', payload: seal }));
  return id;
}

/** Stores a proposed goal and a request for an evaluation, as a player's pathway would. */
export async function addAsks(
  club: TestClub,
  playerId: string,
  goals: string[],
  note: string,
): Promise<void> {
  await write(club.services, club.programId, async (tx) => {
    const from = () => ({ id: randomUUID(), playerId, createdAt: tx.now });
    const proposal = (text: string): TableRow => ({
      table: 'goals',
      row: {
        ...from(),
        text,
        dueDate: null,
        status: 'proposed',
        proposedBy: 'player',
        pillarKey: null,
        removed: false,
      },
    });
    for (const text of goals) tx.put(proposal(text));
    tx.put({ table: 'requests', row: { ...from(), note, status: 'pending' } });
  });
}
