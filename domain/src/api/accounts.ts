import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '../accounts/sign-in';
import { profileSchema, userUpdateSchema } from '../accounts/user';
import { authorSchema } from '../contributions/author';
import { blockTargetSchema, coverReplacementsSchema } from '../explorers/block';
import { createPageSchema } from '../http/pagination';
import { decisionQuerySchema, decisionSchema } from '../moderation/decision';
import { alertPositionSchema } from '../notifications/alert-position';
import {
  notificationSchema,
  readInputSchema,
  unreadSummarySchema,
} from '../notifications/notification';
import { notificationSettingsSchema } from '../notifications/settings';
import { defineEndpoints, defineList } from './endpoint';

export const ACCOUNT_ENDPOINTS = defineEndpoints({
  requestSignInCode: {
    route: 'POST /auth/request',
    access: 'visitor',
    body: codeRequestSchema,
    status: 204,
  },
  verifySignInCode: {
    route: 'POST /auth/verify',
    access: 'visitor',
    body: codeVerificationSchema,
    reply: sessionSchema,
  },
  signOut: { route: 'POST /auth/sign-out', access: 'account', status: 204 },
  getProfile: { route: 'GET /me', access: 'account', reply: profileSchema },
  updateProfile: {
    route: 'PATCH /me',
    access: 'account',
    body: userUpdateSchema,
    reply: profileSchema,
  },
  deleteAccount: { route: 'DELETE /me', access: 'account', reply: profileSchema },
  exportAccountData: { route: 'GET /me/export', access: 'account' },
  listBlockedUsers: defineList('GET /me/blocks', 'account', authorSchema),
  blockUser: { route: 'POST /me/blocks', access: 'account', body: blockTargetSchema, status: 204 },
  unblockUser: {
    route: 'DELETE /me/blocks/:userId',
    access: 'account',
    params: blockTargetSchema,
    status: 204,
  },
  getCoverReplacements: {
    route: 'GET /me/cover-replacements',
    access: 'account',
    reply: coverReplacementsSchema,
  },
  listOwnDecisions: {
    route: 'GET /me/moderation-decisions',
    access: 'account',
    query: decisionQuerySchema,
    reply: createPageSchema(decisionSchema),
  },
  listNotifications: defineList('GET /me/notifications', 'account', notificationSchema),
  getUnreadSummary: {
    route: 'GET /me/notifications/unread',
    access: 'account',
    reply: unreadSummarySchema,
  },
  markNotificationsRead: {
    route: 'POST /me/notifications/read',
    access: 'account',
    body: readInputSchema,
    status: 204,
  },
  getNotificationSettings: {
    route: 'GET /me/notification-settings',
    access: 'account',
    reply: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    route: 'PATCH /me/notification-settings',
    access: 'account',
    body: notificationSettingsSchema.partial().strict(),
    reply: notificationSettingsSchema,
  },
  updateAlertPosition: {
    route: 'POST /me/alert-position',
    access: 'account',
    body: alertPositionSchema,
    status: 204,
  },
  /** A WebSocket, whose messages `live-protocol.ts` defines. */
  connectLive: { route: 'GET /live', access: 'visitor' },
});
