import type { Announcement } from '@vadrouille/domain/navigation/announcements';
import { Platform, Vibration } from 'react-native';

import { getLocale } from '@/i18n/getLocale';
import { getPreferences } from '@/services/preferences';
import { speakText } from '@/services/speech/speech';

import { formatAnnouncement } from './announcementText';
import { getIsMuted, type PlanRecord } from './navigationStorage';

/** Three pulses (ms). Android starts with a pause, browsers with a pulse, and iOS lists pauses. */
const ALERT_VIBRATION_PATTERN = Platform.select({
  android: [0, 500, 250, 500, 250, 500],
  ios: [0, 750, 750],
  default: [500, 250, 500, 250, 500],
});

function isAlert(announcement: Announcement): boolean {
  if (announcement.type === 'off_route') return announcement.offRoute.reason === 'strayed';
  return announcement.type === 'wrong_way' || announcement.type === 'danger';
}

/** Muting silences the voice only. Unlike haptics, `Vibration` works with the screen locked. */
export async function playAnnouncement(
  announcement: Announcement,
  { plan, maneuverLocale }: PlanRecord,
): Promise<void> {
  if (isAlert(announcement)) Vibration.vibrate(ALERT_VIBRATION_PATTERN);
  if (getIsMuted()) return;
  const locale = 'maneuver' in announcement ? maneuverLocale : getLocale();
  await speakText(formatAnnouncement(announcement, plan, locale, getPreferences().units), locale);
}
