import { playerName } from '@gainline/shared/people/squad';
import { earliestDates } from '@gainline/shared/welfare/stand-down';
import { recordWelfare } from '@gainline/shared/welfare/welfare-commands';
import { welfareDetailsSchema, type WelfareKind } from '@gainline/shared/welfare/welfare-record';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { RadioChips } from '@/components/ui/pills';
import { blankAsNull, useForm } from '@/components/ui/use-form';
import { useToday } from '@/hooks/players/use-today';
import { useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { EarliestReturn } from './status-banner';

const kinds = [
  { value: 'injured', label: 'Injured' },
  { value: 'stoodDown', label: 'Suspected concussion' },
  { value: 'suspended', label: 'Suspended' },
] as const;

const formSchema = welfareDetailsSchema.extend({
  until: blankAsNull(welfareDetailsSchema.shape.until),
});

interface Props {
  playerId: string;
  kind?: WelfareKind;
  /** Today, unless it is given. */
  startedOn?: string;
  onClose: () => void;
}

export function NewRecordSheet({ playerId, onClose, ...given }: Props): ReactElement {
  const rows = useRows();
  const save = useSave();
  const today = useToday();
  const form = useForm(formSchema, {
    kind: given.kind,
    startedOn: given.startedOn ?? today,
    until: '',
  });
  const { kind, startedOn } = form.values;
  const submit = form.submit(async (details) => {
    const until = details.kind === 'suspended' ? details.until : null;
    await save(recordWelfare(playerId, { ...details, until }));
    onClose();
  });
  return (
    <FormSheet
      title={playerName(rows, playerId) ?? 'Player'}
      saveLabel={kind === 'stoodDown' ? 'Stand down' : 'Save status'}
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <RadioChips label="Status" options={kinds} {...form.field('kind')} />
      <DateField
        label={kind === 'suspended' ? 'From' : 'Day of the injury'}
        max={today}
        {...form.field('startedOn')}
      />
      {kind === 'suspended' && (
        <DateField
          label="Last day"
          hint="Leave it empty until you know."
          optional
          {...form.field('until')}
        />
      )}
      {kind === 'stoodDown' && formSchema.shape.startedOn.safeParse(startedOn).success && (
        <EarliestReturn earliest={earliestDates(rows, startedOn)} />
      )}
    </FormSheet>
  );
}
