import type {
  NotificationTarget,
  SystemNotification,
  SystemNotificationPermission,
} from './systemNotificationTypes';

const pressListeners = new Set<(target: NotificationTarget) => void>();
const shownNotifications = new Set<Notification>();

export async function getNotificationPermission(): Promise<SystemNotificationPermission> {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestNotificationPermission(): Promise<void> {
  if ('Notification' in window) await Notification.requestPermission();
}

export async function showSystemNotification({
  id,
  href,
  title,
  body,
}: SystemNotification): Promise<void> {
  // The tag merges the notifications of several tabs.
  const options = { body, tag: id, data: { id, href } };
  try {
    const notification = new Notification(title, options);
    shownNotifications.add(notification);
    notification.onclose = (): void => void shownNotifications.delete(notification);
    notification.onclick = (): void => {
      window.focus();
      notification.close();
      pressListeners.forEach((listener) => listener({ id, href }));
    };
  } catch {
    // The constructor throws in mobile browsers, where only a service worker may notify.
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.showNotification(title, options);
    const notifications = (await registration?.getNotifications({ tag: id })) ?? [];
    notifications.forEach((notification) => shownNotifications.add(notification));
  }
}

export async function dismissSystemNotifications(): Promise<void> {
  shownNotifications.forEach((notification) => notification.close());
  shownNotifications.clear();
}

export function subscribeToNotificationPresses(
  listener: (target: NotificationTarget) => void,
): () => void {
  /** The message comes from `public/notification-click.js`. */
  function handleMessage({
    data,
  }: MessageEvent<{ notificationTarget?: NotificationTarget }>): void {
    if (data.notificationTarget) listener(data.notificationTarget);
  }
  pressListeners.add(listener);
  // Undefined on an insecure origin.
  navigator.serviceWorker?.addEventListener('message', handleMessage);
  return () => {
    pressListeners.delete(listener);
    navigator.serviceWorker?.removeEventListener('message', handleMessage);
  };
}
