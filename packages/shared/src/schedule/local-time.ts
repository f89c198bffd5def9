import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

// Days are `YYYY-MM-DD` and times `HH:mm`, in the zone of the device that runs this.

export interface Slot {
  start: number;
  end: number;
}

export const MINUTE_MS = 60_000;

export function dayOf(instant: number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function timeOf(instant: number): string {
  return lightFormat(instant, 'HH:mm');
}

/** Without a time it gives noon, which no clock change skips. */
export function instantAt(day: string, time = '12:00'): number {
  return new Date(`${day}T${time}`).getTime();
}

export function dayAfter(day: string, days: number): string {
  return dayOf(addDays(instantAt(day), days).getTime());
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / (24 * 60 * MINUTE_MS);
}

export function minutesIn({ start, end }: Slot): number {
  return Math.round((end - start) / MINUTE_MS);
}

/** The same times on the clock, `days` later, whether or not the clocks change in between. */
export function slotAfter(slot: Slot, days: number): Slot {
  const start = addDays(slot.start, days).getTime();
  const end = addDays(slot.end, days).getTime();
  // A start in the hour that the clocks skip is pushed on, and can overtake its end.
  return { start, end: end > start ? end : start + slot.end - slot.start };
}
