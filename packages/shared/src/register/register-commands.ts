import type { Command } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { sameValue } from '../protocol/same-value';
import { activeSquadOf, presenceIn, withAnswer } from './attendance';
import { emptyRegister, type Register, type RegisterLists } from './register';

function editing(
  eventId: string,
  edit: (register: Register, rows: RowReader) => Partial<RegisterLists>,
): Command {
  return ({ rows }) => {
    const register = rows.get('registers', eventId) ?? emptyRegister(eventId);
    const lists = edit(register, rows);
    if (sameValue({ ...register, ...lists }, register)) return [];
    return [[{ table: 'registers', op: 'insert', payload: { ...lists, id: eventId, eventId } }]];
  };
}

/** Counts everyone in the squad who has not been accounted for. */
export function markAllHere(eventId: string): Command {
  return editing(eventId, (register, rows) => {
    const known = presenceIn(register);
    const squad = activeSquadOf(rows, rows.get('events', eventId)?.teamId ?? '');
    return { roll: [...register.roll, ...squad.flatMap(({ id }) => (known.has(id) ? [] : id))] };
  });
}

export function markPlayer(eventId: string, playerId: string, here: boolean): Command {
  return editing(eventId, ({ marks }) => ({
    marks: [...marks.filter((mark) => mark.playerId !== playerId), { playerId, here }],
  }));
}

export function clearRegister(eventId: string): Command {
  return editing(eventId, () => ({ roll: [], marks: [] }));
}

/** Undoes a clearing. Whatever has been marked since stays. */
export function putBackRegister(cleared: Register): Command {
  return editing(cleared.id, ({ roll, marks }) => ({
    roll: [...new Set([...roll, ...cleared.roll])],
    marks: [
      ...marks,
      ...cleared.marks.filter((old) => !marks.some(({ playerId }) => playerId === old.playerId)),
    ],
  }));
}

export function answerFor(eventId: string, playerId: string, available: boolean | null): Command {
  return editing(eventId, (register) => ({ answers: withAnswer(register, playerId, available) }));
}
