import { Navigator, TabRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/primitives';
import { Scenes } from './scenes';
import { TabBar, tabs, type TabBarProps } from './tab-bar';

export function CoachTabs(): ReactElement {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      {tabs.map(({ name }) => (
        <Navigator.Screen key={name} name={name} />
      ))}
      <TabScenes />
    </Navigator>
  );
}

function TabScenes(): ReactElement {
  const { state, navigation } = Navigator.useContext() as unknown as TabBarProps;
  return (
    <>
      <Box style={styles.scenes}>
        <Scenes preloadedKeys={state.preloadedRouteKeys} />
      </Box>
      <TabBar state={state} navigation={navigation} />
    </>
  );
}

const styles = StyleSheet.create({ scenes: { flex: 1 } });
