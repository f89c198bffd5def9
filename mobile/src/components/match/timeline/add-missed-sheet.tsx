import { isCard, sides } from '@gainline/shared/match/scoring';
import {
  addMissed,
  likePlayNear,
  missedTimeProblem,
} from '@gainline/shared/match/timeline-commands';
import { actionNames, halfNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/choice-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioChips } from '@/components/ui/pills';
import { useForm } from '@/components/ui/use-form';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { ClockTimeFields } from '../clock-time-fields';
import type { MatchProps } from '../match-route';
import { playerLabel, playTime, playTitle, sideName } from '../play-words';
import { missedSchema, missedTypes, type MissedFields } from './missed-form';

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
    half: state.clock.half,
    minutes: '',
    seconds: '',
    playerOffId: '',
    playerOnId: '',
  };
  const form = useForm(missedSchema, blank);
  const { type, side } = form.values;

  const draft = missedSchema.safeParse(form.values).data;
  const like = draft && likePlayNear(state, draft.incident, draft.time);
  const players = [...state.sheet]
    .sort((a, b) => a.shirt - b.shirt)
    .map(({ playerId }) => ({ value: playerId, label: playerLabel(day, playerId) }));
  const types = missedTypes.filter((each) => each !== 'sub' || players.length > 0);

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
      {isCard(type) && side === 'us' && players.length > 0 && (
        <ChoiceField label="Player" options={players} {...form.field('playerOffId')} />
      )}
      {type === 'sub' && (
        <>
          <ChoiceField label="Came off" options={players} {...form.field('playerOffId')} />
          <ChoiceField label="Came on" options={players} {...form.field('playerOnId')} />
        </>
      )}
      <RadioChips
        label="Half"
        options={([1, 2] as const).map((value) => ({ value, label: halfNames[value] }))}
        {...form.field('half')}
      />
      <ClockTimeFields field={form.field} />
    </FormSheet>
  );
}
