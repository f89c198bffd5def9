import type { Engine } from '@gainline/sync/engine';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { hearOtherTabs } from './other-tabs';
import { openSocket } from './socket';

/** Gives the engine every reason to sync sooner than its timer. Returns a function that stops. */
export function keepInSync(engine: Engine, server: string): () => void {
  const sync = (): void => void engine.sync();
  const noteCoverage = ({ isConnected }: NetworkState): void =>
    engine.setCoverage(isConnected !== false);

  getNetworkStateAsync().then(noteCoverage, () => {});
  const network = addNetworkStateListener(noteCoverage);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && sync());
  const closeSocket = openSocket(server, {
    onConnect: sync,
    onChange: (counter) => void engine.nudge(counter),
  });
  const leaveTabs = hearOtherTabs('outbox', () => void engine.reloadOutbox().then(sync));
  sync();

  return () => {
    network.remove();
    foreground.remove();
    closeSocket();
    leaveTabs();
  };
}
