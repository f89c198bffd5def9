import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { columnWidth, radius, space } from '@/constants/metrics';
import { Button } from './button';
import { FormScroll } from './form-scroll';
import { IconButton } from './icon-button';
import { HStack } from './layout';
import { Touchable } from './primitives';
import { useScreenChrome } from './screen-chrome';
import { Text } from './text';
import { ToastHost } from './toast';
import { CanFocusContext } from './use-auto-focus';
import { useModalTurn } from './use-modal-turn';

interface Props {
  /** Leave it out where the sheet is mounted only while it is open. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, in a row that stays put while the content scrolls. */
  footer?: ReactNode;
  /** Whether closing would lose something typed. If so, the sheet asks first. */
  dirty?: boolean;
  /** Makes the sheet's own buttons touchline size. */
  large?: boolean;
}

export function Sheet({ visible = true, ...sheet }: Props): ReactElement | null {
  // A sheet lies outside its screen, so it would otherwise stay on top of the next one.
  const { covered } = useScreenChrome();
  return visible && !covered ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, onClose, children, footer, dirty, large }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isTurn = useModalTurn();
  const [asking, setAsking] = useState(false);
  const [canFocus, setCanFocus] = useState(Platform.OS !== 'android');
  const requestClose = () => (dirty ? setAsking(true) : onClose());
  const size = large ? 'large' : 'regular';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isTurn}
      // While it fades, a browser's dialog takes no focus or Escape, and iOS opens no other.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={title}
      onShow={() => setCanFocus(true)}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={{ height: insets.top + space.lg }} />
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.grabber} />
          <HStack style={styles.top}>
            <Text variant="title" heading={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" large={large} onPress={requestClose} />
          </HStack>
          <FormScroll contentContainerStyle={styles.content}>
            <CanFocusContext value={canFocus}>{children}</CanFocusContext>
          </FormScroll>
          {asking && dirty ? (
            <View role="alert" style={[styles.footer, styles.question]}>
              <Text variant="strong">Discard your changes?</Text>
              <HStack>
                <Button
                  grow
                  size={size}
                  variant="quiet"
                  label="Keep editing"
                  onPress={() => setAsking(false)}
                />
                <Button grow size={size} variant="danger" label="Discard" onPress={onClose} />
              </HStack>
            </View>
          ) : (
            footer && (
              <HStack align="stretch" style={styles.footer}>
                {footer}
              </HStack>
            )
          )}
        </View>
        {/* Last, so that a browser gives the first focus to the sheet. */}
        <Touchable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={requestClose}
          style={styles.outside}
        />
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: columnWidth.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  top: { paddingLeft: space.md, paddingRight: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: { padding: space.md, paddingTop: space.sm },
  question: { gap: space.sm, borderTopWidth: 1, borderColor: colors.hairline },
});
