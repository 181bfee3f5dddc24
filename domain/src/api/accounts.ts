import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '../accounts/sign-in';
import { profileSchema, userUpdateSchema } from '../accounts/user';
import { coverReplacementsSchema } from '../explorers/block';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { decisionQuerySchema, decisionSchema } from '../moderation/decision';
import { alertPositionSchema } from '../notifications/alert-position';
import {
  notificationSchema,
  readInputSchema,
  unreadSummarySchema,
} from '../notifications/notification';
import { notificationSettingsSchema } from '../notifications/settings';
import { defineEndpoints } from './endpoint';

export const ACCOUNT_ENDPOINTS = defineEndpoints({
  requestSignInCode: {
    method: 'POST',
    path: '/auth/request',
    access: 'visitor',
    body: codeRequestSchema,
    status: 204,
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'visitor',
    body: codeVerificationSchema,
    reply: sessionSchema,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', access: 'account', status: 204 },
  getProfile: { method: 'GET', path: '/me', access: 'account', reply: profileSchema },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'account',
    body: userUpdateSchema,
    reply: profileSchema,
  },
  deleteAccount: { method: 'DELETE', path: '/me', access: 'account', reply: profileSchema },
  exportAccountData: { method: 'GET', path: '/me/export', access: 'account' },
  getCoverReplacements: {
    method: 'GET',
    path: '/me/cover-replacements',
    access: 'account',
    reply: coverReplacementsSchema,
  },
  listOwnDecisions: {
    method: 'GET',
    path: '/me/moderation-decisions',
    access: 'account',
    query: decisionQuerySchema,
    reply: createPageSchema(decisionSchema),
  },
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    access: 'account',
    query: pageQuerySchema,
    reply: createPageSchema(notificationSchema),
  },
  getUnreadSummary: {
    method: 'GET',
    path: '/me/notifications/unread',
    access: 'account',
    reply: unreadSummarySchema,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    access: 'account',
    body: readInputSchema,
    status: 204,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    access: 'account',
    reply: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    access: 'account',
    body: notificationSettingsSchema.partial().strict(),
    reply: notificationSettingsSchema,
  },
  updateAlertPosition: {
    method: 'POST',
    path: '/me/alert-position',
    access: 'account',
    body: alertPositionSchema,
    status: 204,
  },
  /** A WebSocket, whose messages `live-protocol.ts` defines. */
  connectLive: { method: 'GET', path: '/live', access: 'visitor' },
});
