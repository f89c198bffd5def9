import { alertMemorySchema, planAlerts } from '@gainline/shared/notifications/alert-plan';
import { topics } from '@gainline/shared/notifications/kinds';
import type { Engine } from '@gainline/sync/engine';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';
import { z } from 'zod';
import { reportCrash } from './crash-reports';
import { holdsEverything } from './first-sync';
import {
  canScheduleAlerts,
  clearAlerts,
  dismissAlerts,
  readAlertPermission,
  scheduleAlerts,
  showAlert,
} from './local-notifications';
import { useSession } from './session';

export const MUTED_NOTE = 'muted-topics';
export const mutedSchema = z.array(z.enum(topics));

const MEMORY_NOTE = 'alerts';

/** Keeps this work away from the tap that caused it. */
const SETTLE_MS = 300;

/** Lets an alarm that is on time fire by itself. */
const ALARM_GRACE_MS = 2000;

let lastTurn = Promise.resolve();
let alarmCheck: ReturnType<typeof setTimeout> | undefined;

/** One at a time, or two runs could both find the same record new. */
function inTurn(work: () => Promise<void>): Promise<void> {
  return (lastTurn = lastTurn.then(work).catch(reportCrash));
}

async function bringUpToDate(engine: Engine): Promise<void> {
  const permission = await readAlertPermission();
  if (engine !== useSession.getState().engine || !holdsEverything(engine)) return;

  const { rows, userId, notes } = engine;
  const now = engine.now();
  const remembered = alertMemorySchema.safeParse(notes.get(MEMORY_NOTE)).data;
  const { show, schedule, due, dismiss, memory } = planAlerts({
    rows,
    userId,
    now,
    muted: mutedSchema.safeParse(notes.get(MUTED_NOTE)).data ?? [],
    canSchedule: canScheduleAlerts && permission === 'granted',
    memory: remembered,
  });

  clearTimeout(alarmCheck);
  if (schedule[0]) {
    // A timer cannot hold a delay of weeks.
    const untilNext = Math.min(schedule[0].at - now, millisecondsInDay);
    alarmCheck = setTimeout(() => void refreshAlerts(), untilNext + ALARM_GRACE_MS);
  }

  const deviceAhead = Date.now() - now;
  if (JSON.stringify(memory) !== JSON.stringify(remembered)) await notes.set(MEMORY_NOTE, memory);
  // An alert can stay on show for longer than it is remembered, and name an erased player.
  const isKnown = (id: string): boolean =>
    id in memory.dealtWith || !!rows.get('notifications', id);
  await dismissAlerts((id) => dismiss.includes(id) || !isKnown(id));
  for (const alert of show) await showAlert(alert);
  const byDeviceClock = schedule.map((alert) => ({ ...alert, at: alert.at + deviceAhead }));
  await scheduleAlerts(byDeviceClock, due);
}

/** Shows the signed-in coach what has arrived, and schedules their deadlines. Never rejects. */
export function refreshAlerts(): Promise<void> {
  const { engine } = useSession.getState();
  return engine ? inTurn(() => bringUpToDate(engine)) : lastTurn;
}

function inputsOf(engine: Engine): unknown[] {
  const tables = ['notifications', 'events', 'windows', 'teams', 'requests', 'goals'] as const;
  const lists = tables.map((table) => engine.rows.all(table));
  return [holdsEverything(engine), engine.notes.get(MUTED_NOTE), ...lists];
}

function watch(engine: Engine): () => void {
  let seen: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const look = (): void => {
    timer = undefined;
    const inputs = inputsOf(engine);
    if (inputs.some((input, index) => input !== seen[index])) void refreshAlerts();
    seen = inputs;
  };
  const lookSoon = (): void => void (timer ??= setTimeout(look, SETTLE_MS));

  lookSoon();
  const unsubscribe = engine.subscribe(lookSoon);
  // Timers stop in the background, and permission can change there.
  const comings = AppState.addEventListener('change', () => void refreshAlerts());
  return () => {
    clearTimeout(timer);
    clearTimeout(alarmCheck);
    unsubscribe();
    comings.remove();
  };
}

/** Keeps the device's alerts in step with whoever is signed in. Returns a function that stops. */
export function startAlerts(): () => void {
  let stopWatching: (() => void) | undefined;
  return useSession.subscribe(({ engine, device }, before) => {
    if (engine !== before.engine) {
      stopWatching?.();
      stopWatching = engine && watch(engine);
    }
    if (before.device?.session && !device?.session) {
      void inTurn(async () => {
        await clearAlerts();
        await before.engine?.notes.set(MEMORY_NOTE, undefined);
      });
    }
  });
}
