import { InvalidInputError } from '../../../http/http-error';
import { getVisibilityAfterCheck, type Visibility } from '../../votes/visibility.service';
import { checkContent, type CheckDependencies } from './check-content';

/** Checks a review or a reply. A rejected `text` is a 422, so that its author can correct it. */
export async function checkText(
  dependencies: CheckDependencies,
  text: string,
): Promise<Visibility> {
  const result = await checkContent(dependencies, { text });
  if (result.verdict !== 'reject') return getVisibilityAfterCheck(result);
  const [reason = 'check_failed'] = result.reasons;
  throw new InvalidInputError(`text was rejected (${reason})`, { text: reason });
}
