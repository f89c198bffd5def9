import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/metrics';
import { Field, inputStyles, type FieldProps } from './field';
import { useAutoFocus } from './use-auto-focus';

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  // A phone's decimal pad has no minus sign.
  decimal: Platform.select<TextInputProps>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: { inputMode: 'decimal' },
  }),
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  /** Chooses the keypad and how typing is corrected. */
  kind?: keyof typeof kinds;
  /** Counts characters against this. Unlike `maxLength`, it never cuts pasted text short. */
  limit?: number;
  disabled?: boolean;
  /** Draws the box alone, for a row that shows the label and error itself. */
  bare?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  grow,
  onChange,
  kind = 'text',
  limit,
  disabled,
  bare,
  ref,
  ...input
}: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  const autoFocus = useAutoFocus(inputRef, input.autoFocus);
  const counter = limit === undefined ? undefined : `${input.value.length} / ${limit}`;
  const box = (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-disabled={disabled}
      accessibilityHint={error ?? hint}
      readOnly={disabled}
      placeholderTextColor={colors.muted}
      onChangeText={onChange}
      {...kinds[kind]}
      {...input}
      ref={inputRef}
      autoFocus={autoFocus}
      style={[
        inputStyles.box,
        inputStyles.text,
        input.multiline && styles.multiline,
        Boolean(error) && inputStyles.invalid,
        disabled && inputStyles.disabled,
      ]}
    />
  );
  if (bare) return box;
  return (
    <Field label={label} error={error} hint={hint} grow={grow} counter={counter}>
      {box}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    paddingVertical: space.ms,
    textAlignVertical: 'top',
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
});
