import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { enableScreens } from 'react-native-screens';
import { fetchLaterRoutes, routes } from './routes';

const AFTER_START_UP_MS = 1000;

export function showApp(): void {
  // As on phones by default. Otherwise the Tab key would reach the tabs that lie behind.
  enableScreens();
  registerRootComponent(() => <ExpoRoot context={routes} />);
  setTimeout(fetchLaterRoutes, AFTER_START_UP_MS);
}
