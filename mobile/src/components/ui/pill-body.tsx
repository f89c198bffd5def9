import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { FormScroll } from './form-scroll';

/** The body of a `<Screen body="list">` under pills. Key it by the pill, so each opens at its top. */
export function PillBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScroll tabIndex={0} contentContainerStyle={styles.body}>
      {children}
    </FormScroll>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: space.ms, padding: space.md } });
