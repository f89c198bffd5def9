import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { columnWidth, radius, space } from '@/constants/metrics';
import { useDocumentTitle } from '@/lib/document-title';
import { Banner } from './banner';
import { FormScroll } from './form-scroll';
import { VStack } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  /** Why the form was not accepted. */
  error?: string;
  children: ReactNode;
}

/** The scaffold of screens seen before signing in: the wordmark on green, the form on a sheet. */
export function BrandGround({ title, message, error, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const focused = useIsFocused();
  const floats = width > columnWidth.sheet;
  useDocumentTitle(title);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.ground}>
      {focused && <StatusBar style="light" />}
      <View
        style={[
          styles.diagonal,
          { width: 2 * (width + height), height: width + height, left: -width / 2 - height },
        ]}
      />
      <FormScroll
        bounces={false}
        contentContainerStyle={[styles.content, floats && styles.centred]}
      >
        <VStack
          align="center"
          justify="center"
          style={[
            !floats && styles.hero,
            { paddingTop: insets.top + space.xl, paddingBottom: space.xl },
          ]}
        >
          <Text variant="score" color="inverse" maxFontSizeMultiplier={1} style={styles.wordmark}>
            Gainline
          </Text>
          <Text variant="overline" color="inverse">
            Every player moving forward
          </Text>
        </VStack>
        <VStack
          gap="md"
          style={[
            styles.sheet,
            floats && styles.floating,
            { paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <VStack gap="xs">
            <Text variant="display" heading={1}>
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
          </VStack>
          {error ? <Banner tone="danger" message={error} /> : null}
          {children}
        </VStack>
      </FormScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.brandDeep },
  diagonal: {
    position: 'absolute',
    top: '30%',
    backgroundColor: colors.brand,
    transformOrigin: 'top',
    transform: [{ rotate: '-28deg' }],
  },
  content: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.xl },
  hero: { flexGrow: 1 },
  wordmark: { paddingHorizontal: space.sm, textTransform: 'uppercase' },
  sheet: {
    width: '100%',
    padding: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  floating: { maxWidth: columnWidth.form, borderRadius: radius.sheet },
});
