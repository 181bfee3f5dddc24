import { BULLETIN_LEVELS } from '../bulletins/bulletin';
import type { TemplateItemKey } from '../checklists/templates';
import { listDayPoints } from '../planning/plan-day';
import { HOUR_MS } from '../units/durations';
import { FAVORABLE_LIMITS } from '../weather/favorable-weather';
import type { SkyCondition, WeatherDay } from '../weather/weather';
import type { Assessment, Outing, Reason } from './outing';
import { getClockTimeMs, getDaylight, getHikeDurationMs } from './visit-times';

const WET_CONDITIONS: readonly SkyCondition[] = ['light_rain', 'rain', 'snow'];
const GLOVES_MAX_HIGH_C = 10;
const EXTRA_WATER_MIN_HIGH_C = 28;
const EXTRA_WATER_MIN_DURATION_MIN = 300;
const SUNSCREEN_MIN_UV_INDEX = 6;

/** A plan has no time of day, so a walk is assumed to start at 10:00 at the earliest. */
const WALK_START_MINUTES = 10 * 60;
const SUNSET_MARGIN_MS = HOUR_MS;

function isWet({ condition }: WeatherDay): boolean {
  return WET_CONDITIONS.includes(condition);
}

function isEndNearSunset(outing: Outing, { period }: Assessment): boolean {
  const durationMs = getHikeDurationMs(outing);
  if (!durationMs) return false;
  const startMs = Math.max(getClockTimeMs(outing.date, WALK_START_MINUTES), period.startMs);
  return startMs + durationMs >= getDaylight(outing).endMs - SUNSET_MARGIN_MS;
}

/** Lists the phenomena of a weather problem or of a vigilance. */
function listHazards(reason: Reason): (string | undefined)[] {
  if (reason.kind === 'weather' || reason.kind === 'window') return [reason.problem.kind];
  if (reason.kind !== 'bulletin') return [];
  return reason.bulletin.ratings
    .filter(({ level }) => level >= BULLETIN_LEVELS.yellow)
    .map(({ phenomenon }) => phenomenon);
}

/** `assessment` is that of `outing`. Climatology suggests no item. */
export function suggestItems(outing: Outing, assessment: Assessment): TemplateItemKey[] {
  if (outing.isIndoor) return [];
  const { reasons } = assessment;
  const points = reasons.flatMap((reason) =>
    reason.kind === 'outlook' && reason.day.source === 'forecast' ? listDayPoints(reason.day) : [],
  );
  const hazards = reasons.flatMap(listHazards);
  const hasHazard = (...kinds: string[]): boolean => kinds.some((kind) => hazards.includes(kind));
  const isHot = points.some((point) => point.maxTemperatureC >= EXTRA_WATER_MIN_HIGH_C);
  const isWindy = points.some((point) => point.windKmh >= FAVORABLE_LIMITS.windKmh);
  const isCold = points.some((point) => point.maxTemperatureC <= GLOVES_MAX_HIGH_C);
  const isLong = (outing.place.trail?.durationMin ?? 0) >= EXTRA_WATER_MIN_DURATION_MIN;
  const rules: [key: TemplateItemKey, isSuggested: boolean][] = [
    ['rain_jacket', points.some(isWet) || hasHazard('rain', 'storm', 'storm_risk')],
    ['windbreaker', isWindy || hasHazard('wind')],
    ['gloves', isCold || hasHazard('snow')],
    ['extra_water', isHot || isLong || hasHazard('heat')],
    ['sunscreen', points.some((point) => point.uvIndex >= SUNSCREEN_MIN_UV_INDEX && !isWet(point))],
    ['headlamp', isEndNearSunset(outing, assessment)],
  ];
  return rules.filter(([, isSuggested]) => isSuggested).map(([key]) => key);
}
