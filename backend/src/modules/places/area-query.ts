import { parseAreaQuery } from '@vadrouille/domain/search/area-names';

import { buildDepartmentLexeme } from '../../infrastructure/search/search-vector';
import { buildMatchQuery } from '../../infrastructure/search/text-query';

/** Returns a `tsquery` literal if `words` name a department or region. */
export function buildAreaQuery(words: readonly string[]): string | undefined {
  const area = parseAreaQuery(words);
  if (!area) return undefined;
  const { departmentCodes, categoryWords } = area;
  const areaQuery = `(${departmentCodes.map(buildDepartmentLexeme).join(' | ')})`;
  if (categoryWords.length === 0) return areaQuery;
  return `${areaQuery} & ${buildMatchQuery(categoryWords, { fields: ['category'], prefixFields: [] })}`;
}
