import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getUnreadSummary, listNotifications, markNotificationsRead } from './inbox.service';
import { getSettings, updateSettings } from './settings.service';

export const registerNotificationRoutes: RoutePlugin = async (server, { database }) => {
  registerRoutes(server, 'notifications', {
    listNotifications: {
      summary: 'List my notifications, newest first',
      handler: ({ query, user }) => listNotifications(database, user.id, query),
    },
    getUnreadSummary: {
      summary: 'Count my unread notifications, and list the newest',
      handler: ({ user }) => getUnreadSummary(database, user.id),
    },
    markNotificationsRead: {
      summary: 'Mark one notification as read, or all up to a time',
      handler: ({ body, user }) => markNotificationsRead(database, user.id, body),
    },
    getNotificationSettings: {
      summary: 'Get my setting for each kind of notification',
      handler: ({ user }) => getSettings(database, user.id),
    },
    updateNotificationSettings: {
      summary: 'Turn kinds of notification on or off',
      handler: ({ body, user }) => updateSettings(database, user.id, body),
    },
  });
};
