import type { Assessment, Reason } from '@vadrouille/domain/conditions/outing';
import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export const HEADLINE_STYLES = {
  yes: { icon: 'check-circle', tone: 'success' },
  probably: { icon: 'check-circle-outline', tone: 'success' },
  but: { icon: 'info', tone: 'info' },
  care: { icon: 'warning-amber', tone: 'warning' },
  badDay: { icon: 'thumb-down-off-alt', tone: 'warning' },
  notAdvised: { icon: 'warning', tone: 'danger' },
  no: { icon: 'event-busy', tone: 'danger' },
  unknown: { icon: 'help-outline', tone: 'info' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;
type Headline = keyof typeof HEADLINE_STYLES;

const MAX_KEY_REASON_COUNT = 2;

function isMinorCaution(reason: Reason): boolean {
  if (reason.kind !== 'weather' && reason.kind !== 'window')
    return reason.kind === 'dark' || reason.kind === 'islet';
  return !reason.problem.kind.startsWith('storm');
}

export function selectHeadline({ verdict, isTentative, reasons }: Assessment): Headline {
  if (verdict === 'unknown') return 'unknown';
  if (verdict === 'go') return isTentative ? 'probably' : 'yes';
  const [reason] = reasons as [Reason];
  const isWeather = reason.kind === 'weather' || reason.kind === 'window';
  const isStorm = isWeather && reason.problem.kind.startsWith('storm');
  if (verdict === 'caution') {
    const cautions = reasons.filter(({ severity }) => severity === 'caution');
    return cautions.every(isMinorCaution) ? 'but' : 'care';
  }
  if (isWeather && !isStorm) return 'badDay';
  return isStorm || reason.kind === 'bulletin' || reason.kind === 'too_late' ? 'notAdvised' : 'no';
}

/** Ranks the reasons of a day with no problem, lowest first. An absent kind is for the sheet only. */
function getKeyRank(reason: Reason, category: PlaceCategory): number | undefined {
  if (reason.kind === 'bulletin_missing')
    return reason.coverage.kind === 'avalanche' ? 1 : undefined;
  if (reason.kind === 'tide') return category === 'beach' ? 2 : undefined;
  const ranks: Partial<Record<Reason['kind'], number>> = {
    outlook: 0,
    weather_unknown: 0,
    conditions_unknown: 1,
    open: 1,
    hours_unknown: 1,
    access: 2,
  };
  return ranks[reason.kind];
}

/** Selects the few reasons that stand beside the headline. A tidal access is always among them. */
export function listKeyReasons(assessment: Assessment, category: PlaceCategory): Reason[] {
  const { reasons } = assessment;
  if (selectHeadline(assessment) === 'no') return reasons.slice(0, 1);
  const adverse = reasons.filter(({ severity }) => severity === 'avoid' || severity === 'caution');
  const hasWeatherProblem = adverse.some(({ kind }) => kind === 'weather' || kind === 'window');
  const others = reasons
    .filter(
      (reason) => !adverse.includes(reason) && !(hasWeatherProblem && reason.kind === 'outlook'),
    )
    .filter(
      (reason) => assessment.verdict !== 'avoid' && getKeyRank(reason, category) !== undefined,
    )
    .sort((left, right) => getKeyRank(left, category)! - getKeyRank(right, category)!);
  return [...adverse, ...others].filter(
    ({ kind }, index) =>
      index < MAX_KEY_REASON_COUNT || kind === 'tidal_passage' || kind === 'islet',
  );
}
