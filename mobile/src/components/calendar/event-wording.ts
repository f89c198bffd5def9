import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { instantAt, timeOf, type Slot } from '@gainline/shared/schedule/local-time';
import { format } from 'date-fns/format';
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
  match: { label: 'Match', icon: 'american-football-outline', ink: 'inverse', fill: 'dark' },
  event: { label: 'Event', icon: 'people-outline', ink: 'warning', fill: 'warningTint' },
};

export function dayText(day: string, pattern = 'EEE d MMM'): string {
  return format(instantAt(day), pattern);
}

export function fullDayText(day: string): string {
  return dayText(day, 'EEEE d MMMM');
}

export function hoursText({ start, end }: Slot): string {
  return `${timeOf(start)}–${timeOf(end)}`;
}

export function slotText(slot: Slot): string {
  return `${format(slot.start, 'EEE d MMM')}, ${hoursText(slot)}`;
}

export function spokenEvent(event: CalendarEvent): string {
  const kind = `${event.cancelled ? 'cancelled ' : ''}${event.type}`;
  return `${event.title}, ${kind}, ${slotText(event)}`;
}

export function lookOf({ type, cancelled }: CalendarEvent): Omit<EventKind, 'label'> {
  return cancelled ? { icon: 'close', ink: 'secondary', fill: 'quiet' } : eventKinds[type];
}
