import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { inputStyles } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface Props {
  /** The placeholder too, such as "Search players". */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.text, styles.input]}
      />
      <View style={styles.glass}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            iconSize={20}
            label="Clear search"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', justifyContent: 'center' },
  input: {
    minHeight: target.min,
    paddingHorizontal: target.min,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
