import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from './check-row';
import type { Choice } from './choice';
import { PickerField, type FieldProps } from './field';
import { Rows } from './row';
import { Sheet } from './sheet';

interface Props<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among many, picked on a sheet. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (chosen: Value) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        shown={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={field.label}>
            <Rows>
              {options.map((option) => (
                <CheckRow
                  radio
                  key={option.value}
                  title={option.label}
                  caption={option.caption}
                  value={option.value === value}
                  onChange={() => choose(option.value)}
                />
              ))}
            </Rows>
          </View>
        </Sheet>
      )}
    </>
  );
}
