import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, shadows } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { Icon, type IconName } from './icon';
import type { BoxProps } from './primitive-props';
import { Text } from './text';
import { Box, Touchable } from './primitives';

interface CardAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Set when the action shows and hides part of the card. */
  expanded?: boolean;
  spokenLabel?: string;
}

interface Props extends BoxProps {
  title?: string;
  action?: CardAction;
  /** Shown to the right of the title, such as a badge. */
  aside?: ReactNode;
}

export function Card({ title, action, aside, children, style, ...rest }: Props): ReactElement {
  return (
    <Box {...rest} style={[styles.card, style]}>
      {title !== undefined && (
        <Box style={styles.top}>
          <Text variant="overline" heading={2} style={styles.title}>
            {title}
          </Text>
          {aside}
          {action && <ActionLink {...action} />}
        </Box>
      )}
      {children}
    </Box>
  );
}

function ActionLink({ label, onPress, icon, expanded, spokenLabel }: CardAction): ReactElement {
  const toggles = expanded !== undefined;
  const color = toggles ? 'secondary' : 'brand';
  return (
    <Touchable
      onPress={onPress}
      aria-label={spokenLabel}
      aria-expanded={expanded}
      style={styles.action}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {toggles && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minHeight: target.min,
    minWidth: target.min,
    // A full-size target that leaves the title's line as low as it is without one.
    marginTop: -space.md,
    marginBottom: -space.sm,
    paddingTop: space.sm,
  },
});
