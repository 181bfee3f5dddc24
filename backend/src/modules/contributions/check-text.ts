import { InvalidInputError } from '../../http/http-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { checkContent, type CheckDependencies } from '../content-check/check-content';
import { findPublishedPlace } from '../places/places.service';
import { listLocalityNames } from '../towns/gazetteer.service';
import { getVisibilityAfterCheck, type Visibility } from './visibility.service';

/** Checks a review or a reply. A rejected `text` is a 422, so that its author can correct it. */
export async function checkText(
  dependencies: CheckDependencies & Pick<ServerDependencies, 'database'>,
  text: string,
  placeId: string | undefined,
): Promise<Visibility> {
  const { database } = dependencies;
  const place = placeId && (await findPublishedPlace(database, placeId));
  const localityNames = place ? await listLocalityNames(database, place) : [];
  const result = await checkContent(dependencies, { text, localityNames });
  if (result.verdict !== 'reject') return getVisibilityAfterCheck(result);
  const [reason = 'check_failed'] = result.reasons;
  throw new InvalidInputError(`text was rejected (${reason})`, { text: reason });
}
