import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { space } from '@/constants/metrics';

const PULL_DISTANCE = 80;

/** React Native for Web's RefreshControl ignores the gesture, so this one reads the touches. */
export function PullDown({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactElement {
  const startY = useRef<number>(undefined);
  const [pulled, setPulled] = useState(false);

  const begin = ({ currentTarget, touches }: TouchEvent) => {
    const atTop = currentTarget.lastElementChild?.scrollTop === 0;
    startY.current = atTop ? touches[0]?.clientY : undefined;
  };

  const move = ({ currentTarget, touches }: TouchEvent) => {
    // A sheet's touches bubble here through React, though it lies elsewhere in the page.
    const touch = touches[0];
    if (startY.current === undefined || !touch || !currentTarget.contains(touch.target as Node))
      return;
    setPulled(touch.clientY - startY.current > PULL_DISTANCE);
  };

  const release = () => {
    if (pulled && !refreshing) onRefresh?.();
    setPulled(false);
  };

  return (
    <div
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(false)}
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
    >
      {(pulled || refreshing) && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label="Refreshing" color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ spinner: { paddingTop: space.md } });
