import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity } from '@/constants/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button unless given another role, which dims when pressed. */
export function Touchable({ role = 'button', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

/** React Native for Web lets the space bar press buttons, but not switches, tabs or checkboxes. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.repeat || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
