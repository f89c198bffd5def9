import type { ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { opacity } from '@/constants/metrics';
import { pressOnce } from './double-tap';
import type { BoxProps, TouchableProps, WordsProps } from './primitive-props';

/** A View that is never measured or dragged, which lets the web draw it far more cheaply. */
export const Box: ComponentType<BoxProps> = View;

/** Text with no style of its own. Screens use `Text`. */
export const Words: ComponentType<WordsProps> = Text;

/** The base of everything tappable: a button unless given another role, which dims when pressed. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...rest}
      onPress={({ nativeEvent: { pageX, pageY, timestamp } }) =>
        pressOnce({ x: pageX, y: pageY, at: timestamp }, onPress)
      }
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
