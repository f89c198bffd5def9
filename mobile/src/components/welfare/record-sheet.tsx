import type { Command } from '@gainline/shared/protocol/command';
import { day } from '@gainline/shared/protocol/fields';
import { earliestDates } from '@gainline/shared/welfare/stand-down';
import {
  setCleared,
  setSuspensionEnd,
  setWithdrawn,
} from '@gainline/shared/welfare/welfare-commands';
import {
  clearedBySchema,
  welfareLabels,
  type WelfareRecord,
} from '@gainline/shared/welfare/welfare-record';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { dateInFull } from '@/components/progress/dates';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { blankAsNull, useForm } from '@/components/ui/use-form';
import { useToday } from '@/hooks/players/use-today';
import { useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { StatusBanner } from './status-banner';

interface Props {
  record: WelfareRecord;
  onClose: () => void;
}

interface PartProps extends Props {
  title: string;
  save: (command: Command) => Promise<void>;
  /** The link that withdraws the entry. */
  children: ReactElement;
}

/** Ends an entry, withdraws it, or takes either back. */
export function RecordSheet({ record, onClose }: Props): ReactElement {
  const store = useSave();
  const [withdrawing, setWithdrawing] = useState(false);
  const { id, kind, startedOn, clearedOn, withdrawnBy } = record;
  const title = `${welfareLabels[kind]}, ${dateInFull(startedOn)}`;
  const save = (command: Command) => store(command).then(onClose);

  if (withdrawing) {
    return (
      <ActionSheet
        danger
        title="Withdraw this entry?"
        message="Only for an entry made by mistake. It stays on the record, with your name as the coach who withdrew it."
        confirmLabel="Withdraw"
        onConfirm={() => save(setWithdrawn(id, true))}
        onClose={onClose}
      />
    );
  }
  if (withdrawnBy) {
    return (
      <ActionSheet
        title={title}
        message="This entry was withdrawn as a mistake."
        confirmLabel="Reinstate"
        onConfirm={() => save(setWithdrawn(id, false))}
        onClose={onClose}
      />
    );
  }
  const Part = clearedOn ? Cleared : kind === 'suspended' ? Suspension : Clearance;
  return (
    <Part record={record} title={title} save={save} onClose={onClose}>
      <Button variant="link" label="Entered by mistake" onPress={() => setWithdrawing(true)} />
    </Part>
  );
}

function Cleared({ record, save, children, ...sheet }: PartProps): ReactElement {
  return (
    <ActionSheet
      {...sheet}
      message="Taking the clearance back makes the player unavailable again."
      confirmLabel="Take it back"
      onConfirm={() => save(setCleared(record.id, null, null))}
    >
      {children}
    </ActionSheet>
  );
}

const suspensionSchema = z.object({ until: blankAsNull(day.nullable()) });

function Suspension({ record, save, children, ...sheet }: PartProps): ReactElement {
  const today = useToday();
  const [opened] = useState(record);
  const form = useForm(suspensionSchema, { until: opened.until ?? '' });
  const submit = form.submit(({ until }) => save(setSuspensionEnd(opened, until)));
  const lift = form.submit(() => save(setCleared(record.id, today, null)));
  return (
    <FormSheet {...sheet} saveLabel="Save last day" form={form} onSave={submit}>
      <DateField label="Last day" optional {...form.field('until')} />
      {(record.until ?? today) >= today && (
        <Button variant="outline" label="Lift it today" onPress={lift} />
      )}
      {children}
    </FormSheet>
  );
}

const standDownSchema = z.object({ clearedOn: day, clearedBy: clearedBySchema });
const injurySchema = standDownSchema.extend({ clearedBy: blankAsNull(clearedBySchema.nullable()) });

function Clearance({ record, save, children, ...sheet }: PartProps): ReactElement {
  const today = useToday();
  const earliest = earliestDates(useRows(), record.startedOn);
  const isStandDown = record.kind === 'stoodDown';
  const form = useForm(isStandDown ? standDownSchema : injurySchema, {
    clearedOn: today,
    clearedBy: '',
  });
  const submit = form.submit(({ clearedOn, clearedBy }) =>
    save(setCleared(record.id, clearedOn, clearedBy)),
  );

  if (isStandDown && today < earliest.play) {
    return (
      <Sheet {...sheet}>
        <StatusBanner record={record} earliest={earliest} />
        <Text color="secondary">
          {`From ${dateInFull(earliest.play)} you can record here who cleared the player. They cannot be picked until you have.`}
        </Text>
        {children}
      </Sheet>
    );
  }
  return (
    <FormSheet {...sheet} saveLabel="Mark available" form={form} onSave={submit}>
      <TextField
        label={isStandDown ? 'Cleared by' : 'Cleared by (optional)'}
        kind="name"
        hint="A name or role. Record no diagnosis."
        {...form.field('clearedBy')}
      />
      <DateField label="Cleared on" max={today} {...form.field('clearedOn')} />
      {children}
    </FormSheet>
  );
}
