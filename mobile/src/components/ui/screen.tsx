import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { columnWidth, space } from '@/constants/metrics';
import { useDocumentTitle } from '@/lib/document-title';
import { FormScroll } from './form-scroll';
import { Box } from './primitives';
import { useRefreshControl } from './refresh-control';
import { useScreenChrome } from './screen-chrome';
import { ScreenHeader, type HeaderProps } from './screen-header';

interface Props extends HeaderProps {
  /** A white block under the header that stays put while the body scrolls. */
  pinned?: ReactNode;
  /** `list` is bare, for a child that scrolls itself. */
  body?: 'scroll' | 'list';
  /** Pull to refresh, for a body that scrolls. */
  onRefresh?: () => unknown;
  /** Buttons, in a row along the bottom. */
  bottomBar?: ReactNode;
  /** Uses a laptop's width, for a grid or table. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({
  pinned,
  body = 'scroll',
  onRefresh,
  bottomBar,
  wide,
  children,
  ...header
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { notice, aboveTabBar } = useScreenChrome();
  const refreshControl = useRefreshControl(onRefresh);
  useDocumentTitle(header.title);

  const column = [styles.column, wide && styles.wide];
  const clearOfHomeBar = aboveTabBar ? undefined : { paddingBottom: insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Box role="banner" style={[styles.band, { paddingTop: insets.top }]}>
        <Box style={column}>
          <ScreenHeader {...header} />
          {notice}
        </Box>
      </Box>
      <Box role="main" style={[styles.fill, !bottomBar && clearOfHomeBar]}>
        {pinned ? (
          <Box style={styles.band}>
            <Box style={[column, styles.pinned]}>{pinned}</Box>
          </Box>
        ) : null}
        {body === 'scroll' ? (
          <FormScroll
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={[column, styles.padded, styles.scrolling]}
          >
            {children}
          </FormScroll>
        ) : (
          <Box style={[column, styles.fill]}>{children}</Box>
        )}
        {bottomBar ? (
          <Box style={[styles.bottomBand, clearOfHomeBar]}>
            <Box style={[column, styles.bottomBar]}>{bottomBar}</Box>
          </Box>
        ) : null}
      </Box>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: columnWidth.regular },
  wide: { maxWidth: columnWidth.wide },
  band: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  pinned: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.ms },
  padded: { gap: space.ms, padding: space.md },
  scrolling: { flexGrow: 1 },
  bottomBand: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  bottomBar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
});
