import type { CalendarEvent } from '@gainline/shared/schedule/event';
import {
  dayOf,
  instantAt,
  MINUTE_MS,
  minutesIn,
  timeOf,
  type Slot,
} from '@gainline/shared/schedule/local-time';
import { format } from 'date-fns/format';
import { dotted } from '@/components/ui/dotted';
import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/colors';

interface EventKind {
  label: string;
  icon: IconName;
  ink: ColorName;
  fill: ColorName;
}

export const eventKinds: Record<CalendarEvent['type'], EventKind> = {
  training: { label: 'Training', icon: 'stopwatch-outline', ink: 'brandDeep', fill: 'brandTint' },
  match: { label: 'Match', icon: 'american-football-outline', ink: 'text', fill: 'quiet' },
  event: { label: 'Event', icon: 'people-outline', ink: 'warning', fill: 'warningTint' },
};

export function dayText(day: string, pattern = 'EEE d MMM yyyy'): string {
  return format(instantAt(day), pattern);
}

/** Leaves the year out where it is this one. */
export function nearDayText(day: string, today: string): string {
  return dayText(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : undefined);
}

export function spokenDay(day: string, today: string): string {
  return `${dayText(day, 'EEEE d MMMM yyyy')}${day === today ? ', today' : ''}`;
}

/** From this length on, two times alone would hide that an event ends on a later day. */
const LONG_MINUTES = 12 * 60;

export function endText(slot: Slot): string {
  const namesDay = minutesIn(slot) >= LONG_MINUTES && dayOf(slot.end) !== dayOf(slot.start);
  return format(slot.end, namesDay ? 'EEE d MMM, HH:mm' : 'HH:mm');
}

export function hoursText(slot: Slot): string {
  return `${timeOf(slot.start)}–${endText(slot)}`;
}

export function slotText(slot: Slot): string {
  return `${dayText(dayOf(slot.start))}, ${hoursText(slot)}`;
}

export const venueNames = { home: 'Home', away: 'Away' };

export function meetText({
  start,
  meetMinutes,
}: Pick<CalendarEvent, 'start' | 'meetMinutes'>): string {
  return meetMinutes === null ? '' : `Meet ${timeOf(start - meetMinutes * MINUTE_MS)}`;
}

export function placeText({ venue, location }: Pick<CalendarEvent, 'venue' | 'location'>): string {
  return dotted(venue && venueNames[venue], location);
}

export function spokenEvent(event: CalendarEvent): string {
  const kind = `${event.cancelled ? 'cancelled ' : ''}${event.type}`;
  return `${event.title}, ${kind}, ${slotText(event)}`;
}

export function lookOf({ type, cancelled }: CalendarEvent): Omit<EventKind, 'label'> {
  return cancelled ? { icon: 'close', ink: 'muted', fill: 'page' } : eventKinds[type];
}
