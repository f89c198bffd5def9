import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/metrics';
import { FormScroll } from './form-scroll';

/** The body of a `<Screen body="list">` under pills. Key it by the pill, so each opens at its top. */
export function PillBody(
  props: Pick<ScrollViewProps, 'children' | 'refreshControl'>,
): ReactElement {
  return <FormScroll {...props} tabIndex={0} contentContainerStyle={styles.body} />;
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: space.ms, padding: space.md } });
