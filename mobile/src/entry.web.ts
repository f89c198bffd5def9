/* eslint-disable @typescript-eslint/no-require-imports */
import { showApp } from '../web/root';
import { startAlerts } from './lib/push';
import { restoreSession } from './lib/session';

// The bundle is one function. While it is on the stack and an inspector is open, the first error
// that a library catches makes the browser parse all of it again.
queueMicrotask(() => {
  startAlerts();
  // Storage and fonts are read while the router starts.
  void restoreSession();
  require('./lib/fonts');
  showApp();
});
