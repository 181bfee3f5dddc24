// Imported by the service worker, which shows the notifications of mobile browsers.

/** Passes `target`, a `NotificationTarget`, to the last focused tab, or opens it in a new one. */
async function openTarget(target) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(target.href);
  client.postMessage({ notificationTarget: target });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
