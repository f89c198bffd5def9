import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

// Android refuses while the app has no activity. The next return to the front tries again.
const ignoreRefusal = () => {};

/** Keeps the display on while this screen is the one in front. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const hold = () => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
      const release = () => deactivateKeepAwake(tag).catch(ignoreRefusal);
      void hold();
      // Android applies the lock only when it is not already counted as held.
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') void hold();
        if (state === 'background') void release();
      });
      return () => {
        returns.remove();
        void release();
      };
    }, [tag]),
  );
}
