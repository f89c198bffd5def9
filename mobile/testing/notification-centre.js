/* global jest */
// Stands in for expo-notifications, keeping what a phone's notification centre would hold.
const centre = { permission: {}, answer: {}, shown: [], scheduled: new Map(), lastTap: null };
const tapListeners = new Set();

function reset() {
  centre.permission = { granted: false, canAskAgain: true };
  centre.answer = { granted: true, canAskAgain: true };
  centre.shown = [];
  centre.scheduled.clear();
  centre.lastTap = null;
}
reset();

function tap(request) {
  centre.lastTap = { notification: { request } };
  for (const listener of tapListeners) listener(centre.lastTap);
}

function fireAlarms() {
  for (const request of centre.scheduled.values()) {
    if (request.trigger.date > Date.now()) continue;
    centre.scheduled.delete(request.identifier);
    centre.shown.push(request);
  }
}

module.exports = {
  centre: Object.assign(centre, { reset, tap, fireAlarms }),
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: jest.fn(async () => (centre.permission = centre.answer)),
  async scheduleNotificationAsync(request) {
    if (request.trigger?.type === 'date') centre.scheduled.set(request.identifier, request);
    else centre.shown.push(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => void centre.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
  getPresentedNotificationsAsync: async () => centre.shown.map((request) => ({ request })),
  async dismissNotificationAsync(id) {
    centre.shown = centre.shown.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
