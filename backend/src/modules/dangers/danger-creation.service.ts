import { randomUUID } from 'node:crypto';

import type { CreatedDanger, DangerInput } from '@vadrouille/domain/dangers/danger';
import { isReportablePosition } from '@vadrouille/domain/dangers/danger-location';
import { DANGER_LIFETIME_MS, DANGER_MAX_PLACE_DISTANCE_M } from '@vadrouille/domain/dangers/limits';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { assertOwnClientId } from '../../http/client-id';
import { InvalidInputError, NotFoundError } from '../../http/http-error';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../server-dependencies';
import { publishNewDanger } from '../notifications/danger-alerts.service';
import { attachStandalonePhoto, checkUnattachedPhoto } from '../photos/standalone-photo.service';
import { findPublishedPlace, type PlaceRow } from '../places/places.repository';
import { type CheckDependencies, checkContent } from '../submissions/check/check-content';
import { getTrail } from '../trails/trails.service';
import { convertDangerRow, listCheckReasons } from './danger-reply';
import { findDanger, insertDanger, updateDanger } from './dangers.repository';

type Dependencies = CheckDependencies &
  Pick<ServerDependencies, 'database' | 'clock' | 'objectStorage' | 'pushGateway'>;

/** Returns the published place of `placeId`. A `position` too far from it is a 422. */
export async function loadReportablePlace(
  dependencies: Pick<ServerDependencies, 'database'>,
  placeId: string,
  position: Coordinates,
): Promise<PlaceRow> {
  const place = await findPublishedPlace(dependencies.database, placeId);
  if (!place) throw new NotFoundError('place', placeId);
  if (isReportablePosition(position, place)) return place;
  const hasTrack = place.category === 'trail' && place.trail;
  if (hasTrack && isReportablePosition(position, place, await getTrail(dependencies, place.id))) {
    return place;
  }
  throw new InvalidInputError(
    `lon,lat (${position.lon},${position.lat}) must be within ${DANGER_MAX_PLACE_DISTANCE_M} m of place (${placeId}) or of its track`,
    { lat: 'too_far_from_place', lon: 'too_far_from_place' },
  );
}

/** The check can hold the note or the photo, and never the report itself. */
async function saveDanger(
  dependencies: Dependencies,
  userId: string,
  input: DangerInput & { id: string },
): Promise<void> {
  const { database, clock } = dependencies;
  const { id, type, note, lat, lon, photoId } = input;
  const place = await loadReportablePlace(dependencies, input.placeId, input);
  const photo = photoId && (await checkUnattachedPhoto(dependencies, userId, photoId));
  const noteCheck = note === '' ? null : await checkContent(dependencies, { text: note });
  const createdAt = clock.getNow();
  const claimedAt = new Date(input.observedAt ?? createdAt);
  const observedAt = claimedAt < createdAt ? claimedAt : createdAt;
  const expiresAt = new Date(observedAt.getTime() + DANGER_LIFETIME_MS);
  const danger = { id, type, lat, lon, placeId: place.id };

  await runTransaction(database, async (transaction) => {
    const isInserted = await insertDanger(transaction, {
      ...danger,
      userId,
      note,
      noteCheckReasons: noteCheck?.reasons,
      observedAt,
      expiresAt,
      createdAt,
    });
    if (!isInserted) return;
    if (photo) {
      await attachStandalonePhoto(transaction, photo, 'danger');
      await updateDanger(transaction, id, { photoId });
    }
    if (expiresAt <= createdAt) return;
    const alert = { ...danger, placeName: place.name, authorId: userId };
    await publishNewDanger(dependencies, transaction, alert);
  });
}

export async function createDanger(
  dependencies: Dependencies,
  userId: string,
  { id = randomUUID(), ...input }: DangerInput,
): Promise<CreatedDanger> {
  const { database, clock } = dependencies;
  let row = await findDanger(database, id);
  if (!row) {
    await saveDanger(dependencies, userId, { id, ...input });
    row = await findDanger(database, id);
  }
  assertOwnClientId(row, userId, id);
  const danger = convertDangerRow(row, clock.getNow(), userId);
  return { ...danger, userId, note: row.note, checkReasons: listCheckReasons(row) };
}
