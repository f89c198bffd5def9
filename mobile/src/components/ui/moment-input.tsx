import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from './button';
import type { MomentFieldProps } from './date-field';
import { PickerField } from './field';
import { Sheet } from './sheet';

const modes = {
  date: { stored: 'yyyy-MM-dd', shown: 'd MMM yyyy', icon: 'calendar-outline' },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'time-outline' },
} as const;

/** Android's own dialog, or the iOS wheel on a sheet. */
export function MomentInput({
  mode,
  value,
  onChange,
  optional,
  yearFirst,
  max,
  ...field
}: MomentFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { stored, shown, icon } = modes[mode];
  const [onWheel, setOnWheel] = useState<Date>();
  const read = (text?: string) => (text ? parse(text, stored, new Date()) : undefined);
  const current = read(value);
  const picker = { mode, maximumDate: read(max) };

  const finish = (picked?: Date) => {
    setOnWheel(undefined);
    onChange(picked ? format(picked, stored) : '');
  };

  const open = () => {
    Keyboard.dismiss();
    const start = current ?? new Date();
    if (Platform.OS === 'ios') return setOnWheel(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: true,
      startOnYearSelection: yearFirst && !current,
      onValueChange: (_event, picked) => finish(picked),
      ...(optional && { neutralButton: { label: 'Clear' }, onNeutralButtonPress: () => finish() }),
    });
  };

  return (
    <>
      <PickerField
        {...field}
        icon={icon}
        shown={current && format(current, shown)}
        placeholder={`Pick a ${mode}`}
        onPress={open}
      />
      {onWheel && (
        <Sheet
          title={field.label}
          onClose={() => setOnWheel(undefined)}
          footer={
            <>
              {optional && <Button grow variant="quiet" label="Clear" onPress={() => finish()} />}
              <Button grow label="Done" onPress={() => finish(onWheel)} />
            </>
          }
        >
          <DateTimePicker
            {...picker}
            value={onWheel}
            display="spinner"
            themeVariant="light"
            onValueChange={(_event, picked) => setOnWheel(picked)}
            style={styles.wheel}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
