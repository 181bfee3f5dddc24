export type SystemNotificationPermission = 'undetermined' | 'granted' | 'denied' | 'unsupported';

/** The inbox notification behind a system one, and the screen of its subject. */
export interface NotificationTarget {
  id: string;
  href: string;
}

export interface SystemNotification extends NotificationTarget {
  title: string;
  body: string;
  /** The Android channel, whose name appears in the system settings. */
  channel: { id: string; name: string; isUrgent: boolean };
}
