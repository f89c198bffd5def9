import { addNetworkStateListener } from 'expo-network';

const RETRY_MS = 15_000;

/** Tries `job` now, whenever the network changes and on a timer, until it resolves or is stopped. */
export function untilDone(job: () => Promise<unknown>): () => void {
  const attempt = (): void => void job().then(stop, () => {});
  const timer = setInterval(attempt, RETRY_MS);
  const network = addNetworkStateListener(attempt);
  function stop(): void {
    clearInterval(timer);
    network.remove();
  }
  attempt();
  return stop;
}
