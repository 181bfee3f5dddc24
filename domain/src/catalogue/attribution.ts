import { groupBy } from '../collections/group-by';

export interface SourceCredit {
  publisher: string;
  /** The data sets, then the licences. */
  details: string[];
  url: string | null;
}

const LICENSE_PATTERN = /^(?:CC[0 -]|ODbL|Licence|Etalab)/;

/**
 * Lists each publisher once. An attribution is `publisher, data set, licence`, or several such
 * sources separated by semicolons, and its `url` belongs to the first.
 */
export function listSourceCredits(
  attributions: readonly { attribution: string; url?: string | null }[],
): SourceCredit[] {
  const sources = attributions.flatMap(({ attribution, url }) =>
    attribution.split('; ').map((source, index) => {
      const [publisher = '', ...details] = source
        .replace(/^descriptions: /, '')
        .replace(/^French (?=Wikipedia)/, '')
        .split(/, (?![^(]*\))/);
      return { publisher, details, url: index === 0 ? url : null };
    }),
  );
  return Array.from(
    groupBy(sources, ({ publisher }) => publisher),
    ([publisher, group]) => ({
      publisher,
      details: [...new Set(group.flatMap(({ details }) => details))].sort(
        (left, right) => Number(LICENSE_PATTERN.test(left)) - Number(LICENSE_PATTERN.test(right)),
      ),
      url: group.find(({ url }) => url)?.url ?? null,
    }),
  );
}
