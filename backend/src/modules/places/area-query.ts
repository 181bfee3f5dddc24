import { parseAreaQuery } from '@vadrouille/domain/search/area-names';

import { buildAreaLexeme } from '../../infrastructure/search/search-vector';
import { buildMatchQuery } from '../../infrastructure/search/text-query';

/** Returns a `tsquery` literal if `words` name a department or region. */
export function buildAreaQuery(words: readonly string[]): string | undefined {
  const area = parseAreaQuery(words);
  if (!area) return undefined;
  const { areaCodes, categoryWords } = area;
  const areaQuery = `(${areaCodes.map(buildAreaLexeme).join(' | ')})`;
  if (categoryWords.length === 0) return areaQuery;
  return `${areaQuery} & ${buildMatchQuery(categoryWords, { fields: ['category'], prefixFields: [] })}`;
}
