// Bare elements. React Native for Web gives every View and Text several hooks, for measuring and
// gestures, and renders a Pressable again at each touch. That was most of the cost of a screen.
import type { CSSProperties, HTMLAttributes, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pressOnce } from './double-tap';
import type { BoxProps, TouchableProps, WordsProps } from './primitive-props';
import './primitives.css';

/** On the web StyleSheet is also a function, from styles to class names and inline styles. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

function attributesOf(base: string, props: BoxProps | WordsProps): HTMLAttributes<HTMLElement> {
  const { style, testID, accessible: _phonesOnly, ...rest } = props;
  const [classes, inline] = resolve(style);
  const own = { className: `${base} ${classes}`, style: inline, 'data-testid': testID };
  return Object.assign(rest, own) as HTMLAttributes<HTMLElement>;
}

export function Box(props: BoxProps): ReactElement {
  return <div {...attributesOf('box', props)} />;
}

export function Words({
  numberOfLines: lines,
  maxFontSizeMultiplier: _limit,
  allowFontScaling: _scales,
  selectable: _always,
  ...rest
}: WordsProps): ReactElement {
  const fit = lines === undefined ? 'words' : lines === 1 ? 'words one-line' : 'words few-lines';
  const attributes = attributesOf(fit, rest);
  if (lines && lines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: lines };
  return <span dir="auto" {...attributes} />;
}

export function Touchable({
  role = 'button',
  onPress,
  disabled,
  accessibilityHint: _hint,
  accessibilityState: _state,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <button
      type="button"
      role={role}
      disabled={disabled}
      onClick={({ pageX, pageY, timeStamp }) =>
        pressOnce({ x: pageX, y: pageY, at: timeStamp }, onPress)
      }
      {...attributesOf('box touchable', rest)}
    />
  );
}
