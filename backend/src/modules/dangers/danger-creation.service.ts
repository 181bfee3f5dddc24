import { randomUUID } from 'node:crypto';

import type { CreatedDanger, DangerInput } from '@vadrouille/domain/dangers/danger';
import { DANGER_LIFETIME_MS } from '@vadrouille/domain/dangers/limits';

import { assertOwnClientId } from '../../http/client-id';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { checkContent, type CheckDependencies } from '../content-check/check-content';
import { listRemovalReasons } from '../contributions/removals.service';
import { assertNotDeleted } from '../contributions/tombstones.service';
import { publishDangerChange } from '../notifications/danger-alerts.service';
import { attachStandalonePhoto, checkUnattachedPhoto } from '../photos/standalone-photo.service';
import { listLocalityNames } from '../towns/gazetteer.service';
import { alertNearbyUsers } from './danger-alerting.service';
import { convertDangerRow, listCheckReasons } from './danger-reply';
import { locateDanger } from './danger-site.service';
import { findDanger, insertDanger, updateDanger } from './dangers.repository';

type Dependencies = CheckDependencies &
  Pick<ServerDependencies, 'database' | 'clock' | 'objectStorage' | 'pushGateway'>;

/** The check can hide the note or the photo, and never the report itself. */
async function saveDanger(
  dependencies: Dependencies,
  userId: string,
  input: DangerInput & { id: string },
): Promise<void> {
  const { database, clock } = dependencies;
  const { id, type, note, lat, lon, photoId } = input;
  const site = await locateDanger(database, input);
  const photo = photoId && (await checkUnattachedPhoto(dependencies, userId, photoId));
  const localityNames = await listLocalityNames(database, input);
  const noteCheck =
    note === '' ? null : await checkContent(dependencies, { text: note, localityNames });
  const createdAt = clock.getNow();
  const claimedAt = new Date(input.observedAt ?? createdAt);
  const observedAt = claimedAt < createdAt ? claimedAt : createdAt;
  const expiresAt = new Date(observedAt.getTime() + DANGER_LIFETIME_MS);
  const danger = { id, type, lat, lon, ...site };

  await runTransaction(database, async (transaction) => {
    await assertNotDeleted(transaction, { userId, id });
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
    const reasons = await listRemovalReasons(transaction, { targetType: 'danger', targetId: id });
    if (reasons.length > 0) {
      await updateDanger(transaction, id, {
        noteCheckReasons: [...reasons, ...(noteCheck?.reasons ?? [])],
      });
    }
    if (photo) {
      await attachStandalonePhoto(transaction, photo, 'danger');
      await updateDanger(transaction, id, { photoId });
    }
    if (expiresAt <= createdAt) return;
    await alertNearbyUsers(dependencies, transaction, id);
    await publishDangerChange(transaction);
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
