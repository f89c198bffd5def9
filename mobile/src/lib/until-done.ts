import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Tries `job` now, and whenever the network or the app's state changes, until it resolves. */
export function untilDone(job: () => Promise<unknown>): () => void {
  const attempt = (): void => void job().then(stop, () => {});
  const listeners = [
    addNetworkStateListener(attempt),
    AppState.addEventListener('change', attempt),
  ];
  function stop(): void {
    for (const listener of listeners.splice(0)) listener.remove();
  }
  attempt();
  return stop;
}
