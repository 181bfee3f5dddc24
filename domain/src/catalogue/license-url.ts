const CREATIVE_COMMONS_PATTERN = /^CC (BY(?:-[A-Z]{2}){0,2}) (\d\.\d)(?: ([a-z]{2}))?$/i;

const URLS_BY_PATTERN: [pattern: RegExp, url: string][] = [
  [/^CC0\b/i, 'https://creativecommons.org/publicdomain/zero/1.0/'],
  [/^ODbL\b/i, 'https://opendatacommons.org/licenses/odbl/1-0/'],
  [/^(?:Licence Ouverte|Etalab)\b/i, 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/'],
];

/** Returns the page of a licence from its short name, such as `CC BY-SA 4.0`. */
export function findLicenseUrl(license: string): string | null {
  const segments = CREATIVE_COMMONS_PATTERN.exec(license)?.slice(1).filter(Boolean);
  if (segments) return `https://creativecommons.org/licenses/${segments.join('/').toLowerCase()}/`;
  return URLS_BY_PATTERN.find(([pattern]) => pattern.test(license))?.[1] ?? null;
}
