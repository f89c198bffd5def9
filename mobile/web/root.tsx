import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { routes } from './routes';

export function showApp(): void {
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
