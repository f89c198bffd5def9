import { writing, type Command } from '../protocol/command';
import type { ObservationDetails } from './observation';

export function addObservation(note: ObservationDetails & { id: string }): Command {
  return writing({ table: 'observations', op: 'insert', payload: note });
}

export function setObservationRemoved(id: string, removed: boolean): Command {
  return writing({ table: 'observations', op: 'update', payload: { id, removed } });
}
