import { type Bulletin, BULLETIN_LEVELS } from '../bulletins/bulletin';
import { getTopRating, selectDayBulletins } from '../bulletins/day-bulletins';
import { isDangerActive } from '../dangers/danger';
import { isVisitable } from '../places/access';
import { computeWeatherPenalty } from '../planning/plan-day';
import { DAY_MS } from '../units/durations';
import {
  type Assessment,
  compareSeverities,
  dependsOnTide,
  type Outing,
  type Period,
  type Reason,
  type Severity,
} from './outing';
import { assessVisitTimes, getClockTimeMs } from './visit-times';
import { assessVisitWeather } from './visit-weather';

const VERDICT_RANKS: Record<Assessment['verdict'], number> = {
  go: 0,
  caution: 1,
  unknown: 2,
  avoid: 3,
};

function listAccessReasons({ place }: Outing): Reason[] {
  const { access = 'unknown' } = place;
  if (access === 'open' || access === 'unknown') return [];
  return [{ kind: 'access', access, severity: isVisitable(place) ? 'info' : 'avoid' }];
}

/** Yellow calls for care outdoors while it lasts, except for fire, where it is an ordinary summer. */
function rateBulletin(bulletin: Bulletin, { isIndoor }: Outing, period: Period): Severity {
  if (getTopRating(bulletin).level >= BULLETIN_LEVELS.orange) return 'avoid';
  const isYellow = bulletin.ratings.some(
    ({ level, startsAt, endsAt }) =>
      level === BULLETIN_LEVELS.yellow &&
      Date.parse(startsAt) <= period.endMs &&
      Date.parse(endsAt) > period.startMs,
  );
  return isYellow && !isIndoor && bulletin.kind !== 'fire' ? 'caution' : 'info';
}

function listBulletinReasons(outing: Outing, period: Period): Reason[] {
  const { bulletinReport, tides, date, nowMs } = outing;
  const isKnown = bulletinReport !== undefined && tides !== undefined;
  const reasons: Reason[] = isKnown ? [] : [{ kind: 'conditions_unknown', severity: 'gap' }];
  if (!bulletinReport) return reasons;
  const { bulletins, unavailable } = selectDayBulletins(bulletinReport, date, nowMs);
  for (const bulletin of bulletins) {
    reasons.push({ kind: 'bulletin', bulletin, severity: rateBulletin(bulletin, outing, period) });
  }
  for (const coverage of unavailable) {
    reasons.push({ kind: 'bulletin_missing', coverage, severity: 'gap' });
  }
  return reasons;
}

function listDangerReasons({ dangers }: Outing, { startMs }: Period): Reason[] {
  if (!dangers) return [{ kind: 'dangers_unknown', severity: 'gap' }];
  const types = dangers.filter((danger) => isDangerActive(danger, startMs)).map(({ type }) => type);
  return [...new Set(types)].map((type) => ({ kind: 'danger', type, severity: 'caution' }));
}

/** A tidal passage or an islet always calls for care, since no prediction makes one safe. */
function listTideReasons({ tides, date, nowMs }: Outing): Reason[] {
  if (!tides) return [];
  const { station } = tides;
  const dayStartMs = getClockTimeMs(date, 0);
  const upcoming = tides.extremes.filter(
    ({ time }) => Date.parse(time) >= Math.max(nowMs, dayStartMs),
  );
  const extremes = upcoming.filter(({ time }) => Date.parse(time) < dayStartMs + DAY_MS);
  if (!dependsOnTide({ tides }))
    return extremes.length > 0 ? [{ kind: 'tide', extremes, station, severity: 'info' }] : [];
  const lows = upcoming.filter(({ kind }) => kind === 'low');
  const dayLows = lows.filter((low) => extremes.includes(low));
  const nextLows = dayLows.length > 0 ? dayLows : lows.slice(0, 1);
  const kind = tides.hasTidalPassage ? 'tidal_passage' : 'islet';
  return [{ kind, extremes: nextLows, station, severity: 'caution' }];
}

/** A day that is ruled out has no hours to advise: only the problem of a window remains. */
function removeWindow(reason: Reason): Reason {
  if (reason.kind !== 'window') return reason;
  return { kind: 'weather', problem: reason.problem, severity: reason.severity };
}

/** Answers "Can I go that day?". It is pure, and takes some tens of microseconds. */
export function assessOuting(outing: Outing): Assessment {
  const { date, day, isIndoor, place } = outing;
  const times = assessVisitTimes(outing);
  const weather = assessVisitWeather(outing, times);
  const isForecast = day?.source === 'forecast';
  const isSummitUnknown = isForecast && place.category === 'trail' && !day.highestPoint;
  const closures = times.reasons.filter(({ severity }) => severity === 'avoid');
  // Among reasons of one severity, this order stands.
  const allReasons: Reason[] = [
    ...listAccessReasons(outing),
    ...closures,
    ...listTideReasons(outing),
    ...listBulletinReasons(outing, times.period),
    ...listDangerReasons(outing, times.period),
    ...weather.reasons,
    ...(isSummitUnknown ? [{ kind: 'summit_unknown', severity: 'gap' } as const] : []),
    ...times.reasons.filter((reason) => !closures.includes(reason)),
  ].sort(compareSeverities);
  const isRuledOut = allReasons[0]?.severity === 'avoid';
  const reasons = isRuledOut ? allReasons.map(removeWindow) : allReasons;

  const severity = reasons[0]?.severity;
  const hasBasis = isForecast || (isIndoor && reasons.some(({ kind }) => kind === 'open'));
  const isAdverse = severity === 'avoid' || severity === 'caution';
  return {
    date,
    verdict: isAdverse ? severity : hasBasis ? 'go' : 'unknown',
    isTentative: reasons.some((reason) => reason.severity === 'gap'),
    reasons,
    period: isRuledOut ? times.period : weather.period,
    penalty: isForecast ? computeWeatherPenalty(day) : null,
  };
}

export function isBetterDay(candidate: Assessment, planned: Assessment): boolean {
  return VERDICT_RANKS[candidate.verdict] < VERDICT_RANKS[planned.verdict];
}

/** Ranks the forecast days that nothing rules out. A tie goes to `plannedDate`, then the earliest. */
export function findBestDay(
  assessments: readonly Assessment[],
  plannedDate: string | null,
): Assessment | undefined {
  return assessments
    .filter(({ verdict, penalty }) => verdict !== 'avoid' && penalty !== null)
    .sort(
      (left, right) =>
        VERDICT_RANKS[left.verdict] - VERDICT_RANKS[right.verdict] ||
        left.penalty! - right.penalty! ||
        Number(right.date === plannedDate) - Number(left.date === plannedDate),
    )[0];
}
