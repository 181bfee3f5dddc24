import type { Tags } from './pbf/osm-elements';

/** T1 to T6. */
const SAC_SCALES = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];

/** Lists the tags of `selectors`, which is written "key=value|value key=value". */
export function parseSelectors(selectors: string): [key: string, value: string][] {
  return selectors.split(' ').flatMap((selector) => {
    const [key = '', values = ''] = selector.split('=');
    return values.split('|').map((value): [string, string] => [key, value]);
  });
}

/** Returns a function that finds the result of the first rule that selects any of its `tags`. */
export function createTagMatcher<Result>(
  rules: readonly (readonly [selectors: string, result: Result])[],
): (tags: Tags) => Result | undefined {
  const ruleIndexes = new Map<string, Map<string, number>>();
  rules.forEach(([selectors], ruleIndex) => {
    for (const [key, value] of parseSelectors(selectors)) {
      const indexesByValue = ruleIndexes.get(key) ?? new Map<string, number>();
      ruleIndexes.set(key, indexesByValue.set(value, ruleIndex));
    }
  });
  return (tags) => {
    let firstIndex = rules.length;
    tags.forEach((value, key) => {
      firstIndex = Math.min(firstIndex, ruleIndexes.get(key)?.get(value) ?? firstIndex);
    });
    return firstIndex < rules.length ? rules[firstIndex]?.[1] : undefined;
  };
}

/** Tests whether `key` is present with another value than "no". */
export function hasTag(tags: Tags, key: string): boolean {
  const value = tags.get(key);
  return value !== undefined && value !== 'no';
}

/** Tests whether the public may not pass on foot. */
export function isPrivate(tags: Tags): boolean {
  const access = tags.get('access');
  if (access !== 'private' && access !== 'no') return false;
  return !['yes', 'designated', 'permissive'].includes(tags.get('foot') ?? '');
}

/** Parses "1363", "1363,5" and "1363 m". Other units and the ambiguous "1,363" give undefined. */
export function parseElevationM(tags: Tags): number | undefined {
  const match = /^(?!\d[.,]\d{3}\b)(-?\d{1,4}(?:[.,]\d+)?) ?m?$/.exec(tags.get('ele') ?? '');
  return match?.[1] ? Math.round(Number(match[1].replace(',', '.'))) : undefined;
}

export function parsePopulation(tags: Tags): number | undefined {
  const digits = tags.get('population')?.replace(/\s/g, '') ?? '';
  return /^\d{1,8}$/.test(digits) ? Number(digits) : undefined;
}

export function parseSacScale(tags: Tags): number | undefined {
  const values = tags.get('sac_scale')?.split(';') ?? [];
  return Math.max(0, ...values.map((value) => SAC_SCALES.indexOf(value.trim()) + 1)) || undefined;
}
