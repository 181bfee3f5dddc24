import { getParisDate } from '@vadrouille/domain/weather/paris-days';

/** Returns today's date in France, whatever the device's time zone. */
export function getParisToday(): string {
  return getParisDate(new Date());
}
