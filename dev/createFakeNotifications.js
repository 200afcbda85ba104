/** An in-memory equivalent of src/device/notifications.js. */
export function createFakeNotifications() {
  let listener = null;
  let launchPath = null;

  const notifications = {
    isGranted: false,
    /** The user's answer to the system's permission prompt. */
    grantsRequest: true,
    requestCount: 0,
    settingsOpenCount: 0,
    displayed: [],
    scheduled: [],

    async cancelAll() {
      notifications.displayed = [];
      notifications.scheduled = [];
    },
    async displayNotification(notification) {
      notifications.displayed.push(notification);
    },
    hasPermission: async () => notifications.isGranted,
    async openSettings() {
      notifications.settingsOpenCount += 1;
    },
    async replaceSchedule(scheduled) {
      notifications.scheduled = scheduled;
    },
    async requestPermission() {
      notifications.requestCount += 1;
      notifications.isGranted ||= notifications.grantsRequest;
      return notifications.isGranted;
    },
    subscribe(newListener) {
      listener = newListener;
      if (launchPath) {
        listener(launchPath);
      }
      return () => {
        listener = null;
      };
    },

    /** Call it before rendering the app. */
    simulateLaunch(path) {
      launchPath = path;
    },
    simulatePress: ({path}) => listener(path),
  };
  return notifications;
}
