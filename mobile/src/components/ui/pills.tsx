import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { fonts } from '@/constants/typography';
import { toggled, type Choice } from './choice';
import { Field } from './field';
import { Icon } from './icon';
import { Text } from './text';
import type { TouchableProps } from './primitive-props';
import { Box, Touchable } from './primitives';

interface PillsProps<Value> {
  /** Names the strip for screen readers. */
  label: string;
  options: readonly (Choice<Value> & { done?: boolean })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sets them smaller and closer, so that five fit a small phone. */
  snug?: boolean;
}

/** A strip of tabs that scrolls under the page's gutters and keeps the chosen one in view. */
export function Pills<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  snug,
}: PillsProps<Value>): ReactElement {
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const keepInView = useCallback(() => {
    const x = Math.max(0, (offsets.current.get(value) ?? 0) - 2 * space.xxl);
    strip.current?.scrollTo({ x, animated: false });
  }, [value]);

  useEffect(() => {
    if (offsets.current.size > 0) keepInView();
  }, [keepInView]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={keepInView}
      style={styles.scroller}
      contentContainerStyle={snug && styles.spread}
    >
      <Box role="tablist" aria-label={label} style={[styles.strip, snug && styles.snugStrip]}>
        {options.map((option) => (
          <View
            key={option.value}
            style={snug && styles.spread}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.current.set(option.value, layout.x);
              if (option.value === value) keepInView();
            }}
          >
            <Pill
              role="tab"
              aria-selected={option.value === value}
              aria-label={option.done ? `${option.label}, done` : undefined}
              label={option.label}
              chosen={option.value === value}
              ticked={option.done}
              snug={snug}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </Box>
    </ScrollView>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  error?: string;
  hint?: string;
  disabled?: boolean;
}

/** A form field for one choice among a few. */
export function RadioChips<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChipsProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <Field {...field}>
      <Box role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            chosen={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Box>
    </Field>
  );
}

/** A form field for any number of choices among a few. */
export function CheckChips<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChipsProps<Value> & {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}): ReactElement {
  return (
    <Field {...field}>
      <Box role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => {
          const chosen = value.includes(option.value);
          return (
            <Pill
              key={option.value}
              role="checkbox"
              aria-checked={chosen}
              label={option.label}
              chosen={chosen}
              ticked={chosen}
              disabled={disabled}
              onPress={() => onChange(toggled(value, option.value))}
            />
          );
        })}
      </Box>
    </Field>
  );
}

interface PillProps extends Omit<TouchableProps, 'style'> {
  label: string;
  chosen: boolean;
  ticked?: boolean;
  snug?: boolean;
}

function Pill({ label, chosen, ticked, snug, ...rest }: PillProps): ReactElement {
  const ink = chosen ? 'inverse' : 'secondary';
  return (
    <Touchable {...rest} style={[styles.pill, snug && styles.snugPill, chosen && styles.chosen]}>
      <Text color={ink} style={[styles.label, snug && styles.snugLabel]}>
        {label}
      </Text>
      {ticked && <Icon name="checkmark" size={16} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, alignSelf: 'stretch', marginHorizontal: -space.md },
  strip: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: target.min,
    minWidth: target.min,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  spread: { flexGrow: 1 },
  snugStrip: { flexGrow: 1, gap: space.xs },
  snugPill: { paddingHorizontal: space.xs },
  snugLabel: { fontSize: 14 },
  chosen: { backgroundColor: colors.secondary },
  label: { flexShrink: 1, fontFamily: fonts.medium, fontSize: 15 },
});
