import type { Announcement } from '@vadrouille/domain/navigation/announcements';

import { getLocale } from '@/i18n/getLocale';
import { playAlertVibration } from '@/services/guidance/alertVibration';
import { getPreferences } from '@/services/preferences';
import { speakText } from '@/services/speech/speech';

import { formatAnnouncement } from './announcementText';
import { getIsMuted, type PlanRecord } from './navigationStorage';

function isAlert(announcement: Announcement): boolean {
  if (announcement.type === 'off_route') return announcement.offRoute.reason === 'strayed';
  return announcement.type === 'wrong_way' || announcement.type === 'danger';
}

async function speakAnnouncement(
  announcement: Announcement,
  { plan, maneuverLocale }: PlanRecord,
): Promise<void> {
  const locale = 'maneuver' in announcement ? maneuverLocale : getLocale();
  await speakText(formatAnnouncement(announcement, plan, locale, getPreferences().units), locale);
}

/** Muting silences the voice only. */
export async function playAnnouncement(
  announcement: Announcement,
  record: PlanRecord,
): Promise<void> {
  await Promise.all([
    isAlert(announcement) && playAlertVibration(3),
    announcement.type === 'turn' && playAlertVibration(1),
    !getIsMuted() && speakAnnouncement(announcement, record),
  ]);
}
