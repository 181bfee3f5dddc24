import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getUnreadSummary, listNotifications, markNotificationsRead } from './inbox.service';
import { getSettings, updateSettings } from './settings.service';

const tags = ['notifications'];

export const registerNotificationRoutes: RoutePlugin = async (server, { database }) => {
  registerRoute(server, ENDPOINTS.listNotifications, {
    summary: 'List my notifications, newest first',
    tags,
    handler: ({ query, user }) => listNotifications(database, user.id, query),
  });

  registerRoute(server, ENDPOINTS.getUnreadSummary, {
    summary: 'Count my unread notifications, and list the newest',
    tags,
    handler: ({ user }) => getUnreadSummary(database, user.id),
  });

  registerRoute(server, ENDPOINTS.markNotificationsRead, {
    summary: 'Mark one notification as read, or all up to a time',
    tags,
    handler: ({ body, user }) => markNotificationsRead(database, user.id, body),
  });

  registerRoute(server, ENDPOINTS.getNotificationSettings, {
    summary: 'Get my setting for each kind of notification',
    tags,
    handler: ({ user }) => getSettings(database, user.id),
  });

  registerRoute(server, ENDPOINTS.updateNotificationSettings, {
    summary: 'Turn kinds of notification on or off',
    tags,
    handler: ({ body, user }) => updateSettings(database, user.id, body),
  });
};
