import {
  fieldLabels,
  listRowSchema,
  type ListField,
  type ListRow,
} from '@gainline/shared/imports/list';
import { changedFields } from '@gainline/shared/protocol/changed-fields';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';

interface Props {
  row: ListRow;
  fields: readonly ListField[];
  onSave: (changed: ListRow['values']) => void;
  onClose: () => void;
}

export function CorrectionSheet({ row, fields, onSave, onClose }: Props): ReactElement {
  const opened = Object.fromEntries(fields.map((field) => [field, row.values[field] ?? '']));
  const form = useForm(listRowSchema.shape.values, opened);
  const submit = form.submit((values) => {
    onSave(changedFields(opened, values) ?? {});
    onClose();
  });
  return (
    <FormSheet
      title={`Row ${row.row}`}
      saveLabel="Save row"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      {row.problems.map((problem) => (
        <Banner key={problem} tone="danger" message={problem} />
      ))}
      {fields.map((field) => (
        <TextField
          key={field}
          label={fieldLabels[field]}
          kind={field === 'email' ? 'email' : 'name'}
          onSubmitEditing={submit}
          {...form.field(field)}
        />
      ))}
    </FormSheet>
  );
}
