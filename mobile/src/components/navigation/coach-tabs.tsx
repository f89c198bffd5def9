import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { TabBar, tabs } from './tab-bar';

// As on phones by default. Otherwise a browser's Tab key would reach the tabs that lie behind.
enableScreens();

export function CoachTabs(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
