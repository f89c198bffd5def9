import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/primitives';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/metrics';

interface Props {
  failure: string | undefined;
  onRetry: () => void;
}

/** Fills the window until a screen can be shown. It needs no router, session or storage. */
export function WaitingScreen({ failure, onRetry }: Props): ReactElement {
  return (
    <Box role="main" style={styles.page}>
      <Text variant="title" heading={1} color="brand" align="center">
        Gainline
      </Text>
      <Box>
        {failure ? (
          <ErrorState title="Cannot carry on yet" message={failure} onRetry={onRetry} />
        ) : (
          <LoadingState />
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.md, backgroundColor: colors.page },
});
