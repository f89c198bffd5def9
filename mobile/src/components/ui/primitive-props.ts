import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, TextProps, ViewStyle } from 'react-native';

type Aria = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, `aria-${string}`>>;

interface Common extends Aria, Pick<AccessibilityProps, 'role' | 'accessible'> {
  testID?: string;
  children?: ReactNode;
}

export interface BoxProps extends Common {
  style?: StyleProp<ViewStyle>;
}

export type WordsProps = Common &
  Pick<
    TextProps,
    'style' | 'numberOfLines' | 'maxFontSizeMultiplier' | 'allowFontScaling' | 'selectable'
  >;

export interface TouchableProps
  extends BoxProps, Pick<AccessibilityProps, 'accessibilityHint' | 'accessibilityState'> {
  onPress: () => void;
  disabled?: boolean;
  tabIndex?: -1;
}
