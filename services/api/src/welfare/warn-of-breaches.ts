import { versus } from '@gainline/shared/match/match';
import type { Message } from '@gainline/shared/notifications/message';
import { coachesOf } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { ownersOf } from '@gainline/shared/protocol/scope';
import { breachesIn } from '@gainline/shared/welfare/selection';
import type { Reaction } from '../ledger/ledger';
import type { Change } from '../ledger/workspace';
import { localPushGateway } from '../notifications/push-gateway';

type Pick = [matchId: string, playerId: string];

/** Either half can arrive first: the pick, or the stand-down. */
function picksTouchedBy(rows: RowReader, { table, before, after }: Change): Pick[] {
  if (table === 'matchActions') return after.playerOnId ? [[after.matchId, after.playerOnId]] : [];
  if (table === 'matches' || (table === 'events' && before && before.start !== after.start)) {
    const sheet = rows.get('matches', after.id)?.sheet ?? [];
    return sheet.map(({ playerId }) => [after.id, playerId]);
  }
  if (table !== 'welfareRecords' || after.kind !== 'stoodDown') return [];
  return rows.where('matches', 'sheet', after.playerId).map(({ id }) => [id, after.playerId]);
}

/** An alert shows on a locked phone, so it gives neither the player nor the reason. */
function warningsOf(rows: RowReader, [matchId, playerId]: Pick): Message[] {
  return breachesIn(rows, matchId, playerId).flatMap(({ id, recordedBy }) => {
    const player = rows.get('players', playerId);
    const mayKnow = player ? coachesOf(rows, player) : [];
    const staff = ownersOf(rows, 'matches', { eventId: matchId }) ?? [];
    const about = { key: `${id}/${matchId}`, aboutPlayerId: playerId };
    return [...new Set([...staff, recordedBy])]
      .filter((recipientId) => mayKnow.includes(recipientId))
      .map((recipientId): Message => {
        if (staff.includes(recipientId)) {
          const title = `Urgent: check the team sheet ${versus(rows, matchId)}`;
          return { ...about, recipientId, kind: 'checkTeamSheet', refId: matchId, title };
        }
        const title = 'Urgent: another team has picked a player whom you ruled out';
        return { ...about, recipientId, kind: 'checkPlayer', refId: playerId, title };
      });
  });
}

/** A phone refuses a stood-down player, but only one that has heard. What it recorded stands. */
export const warnOfBreaches: Reaction = async (tx, changes) => {
  const fresh = changes.filter(({ cause }) => cause?.entry.op !== 'restore');
  const messages = await tx.read((rows) => {
    const picks = fresh.flatMap((change) => picksTouchedBy(rows, change));
    const distinct = new Map(picks.map((pick) => [pick.join(), pick]));
    return [...distinct.values()].flatMap((pick) => warningsOf(rows, pick));
  });
  await localPushGateway(tx).send(messages);
};
