import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import {
  notificationSchema,
  readInputSchema,
  unreadSummarySchema,
} from '@vadrouille/domain/notifications/notification';
import { notificationSettingsSchema } from '@vadrouille/domain/notifications/settings';

import { getSignedInUser } from '../../http/access';
import { noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { getUnreadSummary, listNotifications, markNotificationsRead } from './inbox.service';
import { getSettings, updateSettings } from './settings.service';

const tags = ['notifications'];
const config = { access: 'account' } as const;

export const registerNotificationRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/me/notifications',
    {
      config,
      schema: {
        summary: 'List my notifications, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) => listNotifications(database, getSignedInUser(request).id, request.query),
  );

  server.get(
    '/me/notifications/unread',
    {
      config,
      schema: {
        summary: 'Count my unread notifications, and list the newest',
        tags,
        response: { 200: unreadSummarySchema },
      },
    },
    (request) => getUnreadSummary(database, getSignedInUser(request).id),
  );

  server.post(
    '/me/notifications/read',
    {
      config,
      schema: {
        summary: 'Mark one notification as read, or all up to a time',
        tags,
        body: readInputSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await markNotificationsRead(database, getSignedInUser(request).id, request.body);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/notification-settings',
    {
      config,
      schema: {
        summary: 'Get my setting for each kind of notification',
        tags,
        response: { 200: notificationSettingsSchema },
      },
    },
    (request) => getSettings(database, getSignedInUser(request).id),
  );

  server.patch(
    '/me/notification-settings',
    {
      config,
      schema: {
        summary: 'Turn kinds of notification on or off',
        tags,
        body: notificationSettingsSchema.partial().strict(),
        response: { 200: notificationSettingsSchema },
      },
    },
    (request) => updateSettings(database, getSignedInUser(request).id, request.body),
  );
};
