import { AppState } from 'react-native';
import { create } from 'zustand';
import { clearAlerts, followAlerts } from '@/lib/local-notifications';
import { openSocket } from '@/lib/socket';
import { callServer } from './call-server';

/** Counts the reasons to read the pathway again. It keeps the query library out of the layout. */
export const pathwayNudges = create(() => 0);

/** Returns a function that stops watching. */
export function watchPathway(server: string): () => void {
  const nudge = (): void => pathwayNudges.setState((count) => count + 1);
  const closeSocket = openSocket(`${server}/pathway`, { onConnect: nudge, onChange: nudge });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && nudge());
  // If this fails, the notification stays unread behind the bell.
  const stopFollowing = followAlerts(
    (id) => void callServer(server, '/api/pathway/read', { body: { ids: [id] } }).catch(() => {}),
  );
  return () => {
    stopFollowing();
    void clearAlerts();
    closeSocket();
    foreground.remove();
  };
}
