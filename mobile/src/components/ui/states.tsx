import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';
import { columnWidth, radius, space } from '@/constants/metrics';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({
  icon,
  iconColor = 'brand',
  title,
  message,
  action,
}: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color={iconColor} />
      </View>
      <Text variant="title" heading={2} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'That did not load',
  message,
  onRetry,
}: ErrorProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: columnWidth.form,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
  },
  disc: {
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  action: { marginTop: space.md, paddingHorizontal: space.lg },
});
