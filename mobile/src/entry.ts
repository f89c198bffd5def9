import 'expo-router/entry';
import { startBackgroundPull } from './lib/background-pull';
import { startCrashReports } from './lib/crash-reports';
import { startAlerts } from './lib/push';

// These must work when the system wakes the app with no screen, so no layout can start them.
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
startAlerts();
startBackgroundPull();
