import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { Icon, type IconName } from './icon';
import { Divider } from './layout';
import { Text } from './text';
import { Box, Touchable } from './primitives';

interface RowContent {
  title: string;
  caption?: string;
  captionColor?: ColorName;
  /** Drawn under the caption. */
  badge?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn in place of the icon disc. */
  leading?: ReactNode;
  /** A short figure or time, set in display type. */
  value?: string;
  trailing?: ReactNode;
}

interface Props extends RowContent {
  onPress?: () => void;
  chevron?: boolean;
  /** A control of its own, placed beside the row's target rather than inside it. */
  action?: ReactNode;
  large?: boolean;
  spokenLabel?: string;
  testID?: string;
}

export function Row({
  onPress,
  chevron = Boolean(onPress),
  action,
  large,
  spokenLabel,
  testID,
  ...content
}: Props): ReactElement {
  const frame = {
    testID,
    style: [rowStyles.row, large && rowStyles.large, Boolean(action) && styles.grow],
    children: (
      <>
        <RowBody {...content} />
        {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
      </>
    ),
  };
  const row = onPress ? (
    <Touchable {...frame} onPress={onPress} aria-label={spokenLabel} />
  ) : (
    <Box {...frame} />
  );
  if (!action) return row;
  return (
    <Box style={styles.withAction}>
      {row}
      {action}
    </Box>
  );
}

export function RowBody({
  title,
  caption,
  captionColor,
  badge,
  icon,
  iconColor = 'brand',
  leading,
  value,
  trailing,
}: RowContent): ReactElement {
  return (
    <>
      {leading}
      {icon && (
        <Box style={styles.disc}>
          <Icon name={icon} color={iconColor} />
        </Box>
      )}
      <Box style={styles.grow}>
        <Text variant="strong">{title}</Text>
        {caption ? (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        ) : null}
        {badge}
      </Box>
      {value ? (
        <Text variant="value" color="secondary">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}

/** Puts a divider between its children. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Box>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.regular,
    paddingVertical: space.ms,
  },
  large: { minHeight: target.large },
});

const styles = StyleSheet.create({
  rows: { marginVertical: -space.sm },
  grow: { flex: 1 },
  withAction: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  disc: {
    width: 40,
    height: 40,
    marginRight: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
});
