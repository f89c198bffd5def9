import { writing, type Command } from '../protocol/command';

export function replyToTake(takeId: string, text: string): Command {
  return ({ newId }) => [
    [{ table: 'replies', op: 'insert', payload: { id: newId(), takeId, text } }],
  ];
}

export function setReplyRemoved(id: string, removed: boolean): Command {
  return writing({ table: 'replies', op: 'update', payload: { id, removed } });
}
