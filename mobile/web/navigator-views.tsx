import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { startTransition, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/ui/primitives';
import { loadLaterRoutes } from './routes';

interface Scenes {
  state: { index: number; routes: readonly { key: string }[]; preloadedRouteKeys?: string[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}

/** Holds preloaded routes back until their code is here, so that a failed fetch harms no screen. */
function usePreloadedKeys(keys: string[] = []): string[] {
  const [hasCode, setHasCode] = useState(false);
  const isWanted = keys.length > 0;
  useEffect(() => {
    if (!isWanted) return;
    loadLaterRoutes().then(
      () => startTransition(() => setHasCode(true)),
      () => {},
    );
  }, [isWanted]);
  return hasCode ? keys : [];
}

/** Shows the focused route. Others are mounted when first shown or preloaded, and then kept. */
function FocusedScene({ state, descriptors }: Scenes): ReactElement {
  const focused = state.routes[state.index]?.key;
  const preloaded = usePreloadedKeys(state.preloadedRouteKeys);
  const [visited, setVisited] = useState([focused]);
  if (!visited.includes(focused)) {
    setVisited([...visited.filter((key) => key && key in descriptors), focused]);
  }

  return (
    <Box style={styles.fill}>
      {state.routes
        .filter(({ key }) => visited.includes(key) || preloaded.includes(key))
        .map(({ key }) => (
          <Scene key={key} focused={key === focused} visited={visited.includes(key)}>
            {descriptors[key]?.render()}
          </Scene>
        ))}
    </Box>
  );
}

/** A preloaded scene is drawn apart from the page, and joins it at its first visit. */
function Scene(props: { focused: boolean; visited: boolean; children: ReactNode }): ReactElement {
  const [apart] = useState(() => {
    const element = document.createElement('div');
    element.style.display = 'contents';
    return element;
  });
  // Placing it again would lose its focus and scroll.
  const place = useCallback((spot: HTMLElement | null) => spot?.append(apart), [apart]);
  return (
    <>
      {props.visited && (
        <div ref={place} style={{ display: props.focused ? 'contents' : 'none' }} />
      )}
      {createPortal(props.children, apart)}
    </>
  );
}

export { FocusedScene as NativeStackView };

type TabViewProps = Omit<BottomTabBarProps, 'insets'> & {
  tabBar: (props: BottomTabBarProps) => ReactNode;
};

export function BottomTabView({
  state,
  descriptors,
  navigation,
  tabBar,
}: TabViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box style={styles.fill}>
      <FocusedScene state={state} descriptors={descriptors} />
      {tabBar({ state, descriptors, navigation, insets })}
    </Box>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
