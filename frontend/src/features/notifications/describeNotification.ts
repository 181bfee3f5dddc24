import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import type {
  NotificationKind,
  NotificationPayload,
} from '@vadrouille/domain/notifications/notification';

import { formatNearCommune } from '@/i18n/formatNearCommune';
import { i18n } from '@/i18n/i18n';
import type { SystemNotification } from '@/services/notifications/systemNotificationTypes';

const DANGER_MAP_ZOOM = 15;

type Description = Pick<SystemNotification, 'title' | 'body' | 'href'>;

type HiddenContent = NonNullable<Extract<NotificationPayload, { kind: 'moderation' }>['content']>;

/** The screen on which an author reads why `content` is hidden. */
function getHiddenContentHref({ targetType, reviewId, challengeId }: HiddenContent): string {
  if (reviewId) return `/review/${reviewId}`;
  if (challengeId) return `/challenge/${challengeId}`;
  return targetType === 'photo' ? '/my-photos' : '/my-reviews';
}

export function describeNotification(payload: NotificationPayload, locale: Locale): Description {
  const t = i18n.getFixedT(locale, 'notifications');
  switch (payload.kind) {
    case 'danger': {
      const typeLabel = i18n.getFixedT(locale, 'dangers')(`types.${payload.dangerType}`);
      const { placeName, routePosition } = payload;
      const location =
        routePosition && placeName ? formatNearCommune(placeName, locale) : placeName;
      return {
        title: t('danger'),
        body: [typeLabel, location].filter(Boolean).join(' · '),
        href: payload.routePosition
          ? `/map?center=${formatPointQuery(payload.routePosition)}&zoom=${DANGER_MAP_ZOOM}`
          : `/place/${payload.placeId}`,
      };
    }
    case 'submission':
      return {
        title: t(`submission.${payload.verdict}`),
        body: payload.placeName,
        href: payload.verdict === 'approve' ? `/place/${payload.subjectId}` : '/my-submissions',
      };
    case 'moderation':
      if (payload.content) {
        return {
          title: t(`hidden.${payload.content.targetType}`),
          body: payload.placeName ?? t('moderation.hide'),
          href: getHiddenContentHref(payload.content),
        };
      }
      return {
        title: t(`moderation.${payload.action}`),
        body: payload.placeName ?? t('moderation.details'),
        href: '/my-decisions',
      };
    case 'reply':
      return {
        title: t(payload.isFollowUp ? 'followUp' : 'reply'),
        body: payload.placeName,
        href: `/review/${payload.reviewId}`,
      };
    case 'challenge':
      return {
        title: t(payload.isWinner ? 'challenge.won' : 'challenge.closed'),
        body: payload.theme[locale],
        href: `/challenge/${payload.subjectId}`,
      };
  }
}

export function describeChannel(
  kind: NotificationKind,
  locale: Locale,
): SystemNotification['channel'] {
  const name = i18n.getFixedT(locale, 'notifications')(`kinds.${kind}.label`);
  return { id: kind, name, isUrgent: kind === 'danger' };
}
