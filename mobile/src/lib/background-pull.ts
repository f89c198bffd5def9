import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { reportCrash } from './crash-reports';
import { refreshAlerts } from './push';
import { restoreSession, useSession } from './session';

const TASK = 'gainline-pull';

/** The least that Android allows. Both systems treat it as a wish. */
const EVERY_MINUTES = 15;

/** It uses the session's engine, since a second one on the same storage would race with it. */
async function pull(): Promise<BackgroundTask.BackgroundTaskResult> {
  await restoreSession();
  const { engine } = useSession.getState();
  await engine?.sync();
  await refreshAlerts();
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return engine?.status.connection.state === 'online' ? Success : Failed;
}

/** Must be called as the bundle loads: the system can run the task with no screen mounted. */
export function startBackgroundPull(): () => void {
  TaskManager.defineTask(TASK, pull);
  return useSession.subscribe(({ engine, device }, before) => {
    if (engine && !before.engine) {
      BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(reportCrash);
    } else if (before.device?.session && !device?.session) {
      BackgroundTask.unregisterTaskAsync(TASK).catch(reportCrash);
    }
  });
}
