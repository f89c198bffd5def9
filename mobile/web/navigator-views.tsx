import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Scenes {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}

/** Shows the focused route. Others are mounted when first shown, and then kept but hidden. */
function FocusedScene({ state, descriptors }: Scenes): ReactElement {
  const focused = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([focused]);
  if (!visited.includes(focused)) {
    setVisited([...visited.filter((key) => key && key in descriptors), focused]);
  }

  return (
    <View style={styles.fill}>
      {state.routes
        .filter(({ key }) => visited.includes(key))
        .map(({ key }) => (
          <View key={key} style={key === focused ? styles.fill : styles.hidden}>
            {descriptors[key]?.render()}
          </View>
        ))}
    </View>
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
    <View style={styles.fill}>
      <FocusedScene state={state} descriptors={descriptors} />
      {tabBar({ state, descriptors, navigation, insets })}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
