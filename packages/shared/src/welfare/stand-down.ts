import { programOf, type StandDownDays } from '../people/program';
import type { RowReader } from '../protocol/rows';

const DAY_MS = 86_400_000;

export const defaultStandDownDays: StandDownDays = { nonContact: 8, contact: 15, play: 21 };

export type EarliestDates = Record<keyof StandDownDays, string>;

export const stageLabels: Record<keyof StandDownDays, string> = {
  nonContact: 'Non-contact training',
  contact: 'Contact training',
  play: 'Playing',
};

export function daysAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The program's minimums, with the day of the injury as day 0. */
export function earliestDates(rows: RowReader, startedOn: string): EarliestDates {
  const { nonContact, contact, play } = programOf(rows)?.standDownDays ?? defaultStandDownDays;
  return {
    nonContact: daysAfter(startedOn, nonContact),
    contact: daysAfter(startedOn, contact),
    play: daysAfter(startedOn, play),
  };
}
