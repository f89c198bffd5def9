import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';

/** The body of a `<Screen body="list">` under pills. Key it by the pill, so each opens at its top. */
export function PillBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: space.ms, padding: space.md } });
