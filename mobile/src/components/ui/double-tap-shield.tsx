import { DOUBLE_TAP_MS } from '@gainline/shared/match/tap';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Covers its parent for a moment. When a tap opens or closes a sheet, the second half of a double
 * tap would otherwise record whatever has appeared under the thumb.
 */
export function DoubleTapShield(): ReactElement | null {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS / 2);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View style={styles.shield} /> : null;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1 },
});
