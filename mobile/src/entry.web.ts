import { showApp } from '../web/root';
import './lib/fonts';
import { startAlerts } from './lib/push';
import { restoreSession } from './lib/session';

startAlerts();
// Storage and fonts are read while the router starts.
void restoreSession();
showApp();
