/** Props for a top-to-bottom `LinearGradient`. */
export interface Gradient {
  colors: readonly [string, string, ...string[]];
  locations: readonly [number, number, ...number[]];
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

function getScrimColor(opacity: number): string {
  return `rgba(14, 30, 26, ${opacity})`;
}

/** Darkens the bottom of a picture enough for `onScrim` text. */
export const photoScrim: Gradient = {
  colors: [getScrimColor(0), getScrimColor(0.55), getScrimColor(0.88)],
  locations: [0.25, 0.65, 1],
};

function createHeroGradient(skyTint: string): Gradient {
  return { colors: [skyTint, getScrimColor(0.55), getScrimColor(0.85)], locations: [0, 0.55, 1] };
}

export const heroGradients: Record<DayPeriod, Gradient> = {
  morning: createHeroGradient('rgba(217, 160, 70, 0.25)'),
  afternoon: createHeroGradient('rgba(45, 110, 150, 0.2)'),
  evening: createHeroGradient('rgba(150, 80, 45, 0.3)'),
  night: createHeroGradient('rgba(16, 36, 72, 0.45)'),
};

/** Uses the device's time zone, since the greeting is about the user's day. */
export function getDayPeriod(date: Date): DayPeriod {
  const hour = date.getHours();
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
