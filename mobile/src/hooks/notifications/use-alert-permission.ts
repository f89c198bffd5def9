import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { AlertPermission } from '@/lib/alert-permission';
import { askAlertPermission, readAlertPermission } from '@/lib/local-notifications';
import { refreshAlerts } from '@/lib/push';

const permission = createStore<AlertPermission | undefined>(() => undefined);

async function read(): Promise<void> {
  permission.setState(await readAlertPermission());
}

async function ask(): Promise<void> {
  permission.setState(await askAlertPermission());
  await refreshAlerts();
}

/** Undefined until it has been read. It is read again on a return from the system's settings. */
export function useAlertPermission(): [AlertPermission | undefined, ask: () => Promise<void>] {
  useEffect(() => {
    void read();
    const returns = AppState.addEventListener('change', () => void read());
    return () => returns.remove();
  }, []);
  return [useStore(permission), ask];
}
