import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, target } from '@/constants/metrics';
import { IconButton, type IconButtonProps } from './icon-button';
import { Box } from './primitives';
import { useScreenChrome } from './screen-chrome';
import { Text } from './text';
import { useGoBack } from './use-go-back';

type HeaderAction = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled' | 'count'>;

export interface HeaderProps {
  /** Heads the screen and names the browser's tab. */
  title: string;
  /** Shows the wordmark in place of the title. */
  wordmark?: boolean;
  /** A tab's first screen has the bell. */
  left?: 'back' | 'bell' | 'none';
  right?: 'avatar' | 'none' | HeaderAction;
  /** Replaces going back, to ask about unsaved work for example. */
  onBack?: () => void;
  /** Makes the header's buttons touchline size. */
  large?: boolean;
}

export function ScreenHeader({
  title,
  wordmark,
  left = 'back',
  right = 'avatar',
  onBack,
  large,
}: HeaderProps): ReactElement {
  const { unreadCount, bellHref, avatarHref } = useScreenChrome();
  const goBack = useGoBack();

  const actions: Record<'back' | 'bell' | 'avatar' | 'none', HeaderAction | undefined> = {
    back: { icon: 'chevron-back-circle-outline', label: 'Back', onPress: onBack ?? goBack },
    bell: {
      icon: 'notifications-outline',
      label: unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications',
      count: unreadCount,
      onPress: () => router.navigate(bellHref),
    },
    avatar: {
      icon: 'person-circle-outline',
      label: 'Settings',
      onPress: () => router.navigate(avatarHref),
    },
    none: undefined,
  };

  const corner = (action?: HeaderAction) =>
    action ? (
      <IconButton {...action} iconSize={28} large={large} />
    ) : (
      <Box style={{ width: large ? target.large : target.min }} />
    );

  return (
    <Box style={[styles.header, !large && styles.inset]}>
      {corner(actions[left])}
      <Text
        heading={1}
        aria-label={wordmark ? title : undefined}
        variant={wordmark ? 'display' : 'title'}
        color={wordmark ? 'brand' : 'text'}
        numberOfLines={1}
        style={styles.title}
      >
        {wordmark ? 'Gainline' : title}
      </Text>
      {corner(typeof right === 'string' ? actions[right] : right)}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: target.regular },
  inset: { paddingHorizontal: space.sm },
  title: { flex: 1, textAlign: 'center' },
});
