import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationTarget,
  SystemNotification,
  SystemNotificationPermission,
} from './systemNotificationTypes';

async function createChannel({ id, name, isUrgent }: SystemNotification['channel']): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: isUrgent ? HIGH : DEFAULT,
  });
}

/** Never shows a system prompt. */
export async function getNotificationPermission(): Promise<SystemNotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // From Android 13, `granted` covers only the runtime permission, and `status` also the app's
  // switch in the system settings. That `status` is `denied` even before the first prompt.
  if (granted) return status === 'granted' ? 'granted' : 'denied';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its prompt only once a channel exists. */
export async function requestNotificationPermission(
  channel: SystemNotification['channel'],
): Promise<void> {
  await createChannel(channel);
  await Notifications.requestPermissionsAsync();
}

/** Requires a granted permission. */
export async function showSystemNotification(notification: SystemNotification): Promise<void> {
  const { id, href, title, body, channel } = notification;
  await createChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { href } },
    // Both triggers are immediate.
    trigger: Platform.OS === 'android' ? { channelId: channel.id } : null,
  });
}

export function dismissSystemNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Also reports the press that launched the app. Returns the function that unsubscribes. */
export function subscribeToNotificationPresses(
  listener: (target: NotificationTarget) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const href = content.data?.href;
    if (typeof href === 'string') listener({ id: identifier, href });
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
