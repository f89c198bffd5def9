import { clockText, displaySeconds } from '@gainline/shared/match/clock';
import { insertBreak, movePeriodStart, setPeriodEnd } from '@gainline/shared/match/clock-commands';
import { periodLengthMs, periodStartMs } from '@gainline/shared/match/format';
import type { MatchState } from '@gainline/shared/match/match-state';
import { countedMs, hasOverrun } from '@gainline/shared/match/playing-time';
import { periodName } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioChips } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useSave } from '@/hooks/store/use-record';
import { ClockTimeFields, secondsTyped, typedTimeSchema } from './clock-time-fields';
import type { MatchProps } from './match-route';
import { PeriodChips } from './period-chips';

const repairs = {
  end: { label: 'Set its end', asks: 'What should the clock have shown at the whistle?' },
  break: { label: 'Put in a break', asks: 'What did the clock show when the break began?' },
  earlier: { label: 'Began earlier', asks: 'How long before the tap did it really kick off?' },
  later: { label: 'Began later', asks: 'How long after the tap did it really kick off?' },
};
type Repair = keyof typeof repairs;

const schema = typedTimeSchema.extend({
  period: z.int(),
  repair: z.custom<Repair>(),
  breakMinutes: z
    .string()
    .trim()
    .regex(/^\d{1,2}$/, 'Enter the minutes, from 0 to 99.'),
});

/** Play that was recorded well past a period's length belongs to the next one. */
function likeliestRepair({ periods, format }: MatchState, period: number): Repair {
  const playedOn = (periods[period - 1]?.vouchedMs ?? 0) > 1.25 * periodLengthMs(format, period);
  return playedOn && periods.length < format.periods ? 'break' : 'end';
}

/** The likeliest answer, so that most repairs need no typing. */
function suggested(
  state: MatchState,
  period: number,
  repair: Repair,
  now: number,
): { minutes: string; seconds: string } {
  const { format, periods } = state;
  const played = periods[period - 1];
  if (repair === 'earlier' || repair === 'later' || !played) return { minutes: '', seconds: '' };
  const ms = repair === 'break' ? periodLengthMs(format, period) : countedMs(played, now);
  const time = clockText(displaySeconds({ displayMs: periodStartMs(format, period) + ms }));
  const [minutes = '', seconds = ''] = time.split(':');
  return { minutes, seconds };
}

/** Sets a period's start or end afterwards, or puts in a break that nobody tapped. */
export function RepairSheet({ day, onClose }: MatchProps & { onClose: () => void }): ReactElement {
  const { match, state } = day;
  const record = useSave();
  const now = useMatchNow(state.clock);
  const first = state.periods.findIndex((each) => hasOverrun(each, now)) + 1 || state.clock.period;
  const likeliest = likeliestRepair(state, first);
  const form = useForm(schema, {
    period: first,
    repair: likeliest,
    breakMinutes: '5',
    ...suggested(state, first, likeliest, now),
  });
  const { period, repair } = form.values;
  const choose = (nextPeriod: number, nextRepair: Repair) =>
    form.set({
      period: nextPeriod,
      repair: nextRepair,
      ...suggested(state, nextPeriod, nextRepair, now),
    });
  const offered = (Object.keys(repairs) as Repair[]).filter(
    (each) => each !== 'break' || state.periods.length < state.format.periods,
  );

  const save = form.submit(async (typed) => {
    const time = { period, atSec: secondsTyped(typed) };
    const commands = {
      end: setPeriodEnd(match.id, time),
      break: insertBreak(match.id, time, Number(typed.breakMinutes) * 60),
      earlier: movePeriodStart(match.id, period, -time.atSec),
      later: movePeriodStart(match.id, period, time.atSec),
    };
    await record(commands[repair]);
    onClose();
  });

  return (
    <FormSheet
      title={`Fix the ${periodName(period, state.format.periods)}`}
      saveLabel="Save"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <PeriodChips state={state} value={period} onChange={(next) => choose(next, repair)} />
      <RadioChips
        label="What to put right"
        options={offered.map((value) => ({ value, label: repairs[value].label }))}
        value={repair}
        onChange={(next) => choose(period, next)}
      />
      <Text color="secondary">
        {repairs[repair].asks}
        {repair === 'end' &&
          state.periods[period - 1]?.to === Infinity &&
          ' Saving stops the clock there.'}
      </Text>
      <ClockTimeFields field={form.field} />
      {repair === 'break' && (
        <TextField
          kind="integer"
          label="Length of the break, in minutes"
          {...form.field('breakMinutes')}
        />
      )}
    </FormSheet>
  );
}
