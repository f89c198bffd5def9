import { canNamePlayer } from '@gainline/shared/match/action';
import { playerLines } from '@gainline/shared/match/player-lines';
import { isKick, sides } from '@gainline/shared/match/scoring';
import { subReasons } from '@gainline/shared/match/substitution';
import {
  addMissed,
  likePlayNear,
  missedTimeProblem,
} from '@gainline/shared/match/timeline-commands';
import { actionNames, reasonNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/choice-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioChips } from '@/components/ui/pills';
import { useForm } from '@/components/ui/use-form';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { ClockTimeFields } from '../clock-time-fields';
import type { MatchProps } from '../match-route';
import { PeriodChips } from '../period-chips';
import { playerLabel, playTime, playTitle, sideName } from '../play-words';
import { missedSchema, missedTypes, type MissedFields } from './missed-form';

const reasons = [
  { value: '' as const, label: 'None' },
  ...subReasons.map((value) => ({ value, label: reasonNames[value] })),
];

export function AddMissedSheet({
  day,
  onClose,
}: MatchProps & { onClose: () => void }): ReactElement {
  const { state, match } = day;
  const tap = useTap();
  const now = useMatchNow(state.clock);
  const blank: MissedFields = {
    type: 'try',
    side: 'us',
    period: state.clock.period,
    minutes: '',
    seconds: '',
    playerId: '',
    playerOnId: '',
    reason: '',
  };
  const form = useForm(missedSchema, blank);
  const { type, side } = form.values;

  const draft = missedSchema.safeParse(form.values).data;
  const like = draft && likePlayNear(state, draft.incident, draft.time);
  const playersOr = (label: string) => [
    { value: '', label },
    ...playerLines(state, 0).map(({ playerId }) => ({
      value: playerId,
      label: playerLabel(day, playerId),
    })),
  ];
  const types = missedTypes.filter((each) =>
    each === 'sub' ? state.sheet.length > 0 : state.format.kicks || !isKick(each),
  );

  const save = form.submit(({ incident, time }) => {
    const problem = missedTimeProblem(state, time, now);
    if (problem) return form.setError('minutes', problem);
    return tap(addMissed(match.id, incident, time), onClose);
  });

  return (
    <FormSheet
      title="Add what was missed"
      saveLabel={like ? 'Add another' : 'Add'}
      warning={like && `${playTitle(day, like)} is already recorded at ${playTime(like)}.`}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <RadioChips
        label="What happened"
        options={types.map((value) => ({ value, label: actionNames[value] }))}
        {...form.field('type')}
      />
      {type !== 'sub' && (
        <RadioChips
          label="Side"
          options={sides.map((value) => ({ value, label: sideName(day, value) }))}
          {...form.field('side')}
        />
      )}
      {canNamePlayer({ type, side }) && state.sheet.length > 0 && (
        <ChoiceField label="Player" options={playersOr('Not known')} {...form.field('playerId')} />
      )}
      {type === 'sub' && (
        <>
          <ChoiceField label="Came off" options={playersOr('Nobody')} {...form.field('playerId')} />
          <ChoiceField
            label="Came on"
            options={playersOr('Nobody')}
            {...form.field('playerOnId')}
          />
          <RadioChips label="Reason" options={reasons} {...form.field('reason')} />
        </>
      )}
      <PeriodChips state={state} {...form.field('period')} />
      <ClockTimeFields field={form.field} />
    </FormSheet>
  );
}
