import { showSystemNotification, subscribeToNotificationPresses } from './systemNotifications.web';

const TARGET = { id: 'alert', href: '/place/lac-vert' };

/** Stubs a mobile browser, whose `Notification` constructor throws, and loads the worker's script. */
function stubMobileBrowser({ hasOpenTab }) {
  const listeners = {};
  const addEventListener = (type, listener) => (listeners[type] = listener);
  const client = { focus: jest.fn(), postMessage: (data) => listeners.message({ data }) };
  const clients = { matchAll: async () => (hasOpenTab ? [client] : []), openWindow: jest.fn() };
  const showNotification = jest.fn();
  const serviceWorker = {
    addEventListener,
    getRegistration: async () => ({ showNotification, getNotifications: async () => [] }),
  };
  Object.assign(globalThis, { self: { addEventListener, clients }, Notification: undefined });
  Object.defineProperty(globalThis, 'navigator', { value: { serviceWorker }, configurable: true });
  jest.isolateModules(() => require('../../../public/notification-click'));

  async function showAndPressNotification() {
    await showSystemNotification({ ...TARGET, title: 'Danger', body: 'Rockfall' });
    const notification = { ...showNotification.mock.lastCall[1], close: jest.fn() };
    await new Promise((waitUntil) => listeners.notificationclick({ notification, waitUntil }));
  }
  return { client, clients, showAndPressNotification };
}

it("reports a press on a service worker's notification to the open tab", async () => {
  const { client, showAndPressNotification } = stubMobileBrowser({ hasOpenTab: true });
  const listener = jest.fn();
  subscribeToNotificationPresses(listener);

  await showAndPressNotification();

  expect(listener).toHaveBeenCalledWith(TARGET);
  expect(client.focus).toHaveBeenCalled();
});

it('opens the subject in a new tab when none is open', async () => {
  const { clients, showAndPressNotification } = stubMobileBrowser({ hasOpenTab: false });

  await showAndPressNotification();

  expect(clients.openWindow).toHaveBeenCalledWith(TARGET.href);
});
