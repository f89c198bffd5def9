import { Navigator, TabRouter } from 'expo-router';
import type { ReactElement } from 'react';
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
      <Scenes preloadedKeys={state.preloadedRouteKeys} />
      <TabBar state={state} navigation={navigation} />
    </>
  );
}
