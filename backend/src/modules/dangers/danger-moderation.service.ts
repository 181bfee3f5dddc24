import type { DangerEdit } from '@vadrouille/domain/dangers/moderated-danger';
import type { DecisionInput } from '@vadrouille/domain/moderation/decision';

import { ConflictError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { recordApproval, recordRemoval } from '../contributions/removals.service';
import { restoreContent } from '../contributions/visibility.service';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-log.service';
import { publishDangerChange } from '../notifications/danger-alerts.service';
import { withdrawNotifications } from '../notifications/inbox.service';
import { deletePhotos } from '../photos/photo-deletion.service';
import { alertNearbyUsers, refreshAlerts } from './danger-alerting.service';
import { getDangerStatus } from './danger-reply';
import { locateDanger } from './danger-site.service';
import { type DangerRow, lockDanger, updateDanger } from './dangers.repository';

async function lockExistingDanger(transaction: Database, id: string): Promise<DangerRow> {
  const row = await lockDanger(transaction, id);
  if (!row) throw new NotFoundError('danger', id);
  return row;
}

/** `approve` confirms a danger: it no longer expires, and its note and photo become public. */
export async function decideDanger(
  transaction: Database,
  input: DecisionInput,
  now: Date,
  dependencies: Pick<ServerDependencies, 'clock' | 'pushGateway'>,
): Promise<DecisionOutcome> {
  const row = await lockExistingDanger(transaction, input.targetId);
  const { id, photo } = row;
  const target = { targetType: 'danger', targetId: id } as const;
  const status = getDangerStatus(row, now);
  if (input.action === 'approve' && status === 'active' && row.expiresAt !== null) {
    await updateDanger(transaction, id, { expiresAt: null, noteCheckReasons: [] });
    await recordApproval(transaction, target);
    await refreshAlerts(transaction, id);
    if (photo?.hiddenReason === 'check') {
      await restoreContent(transaction, { targetType: 'photo', targetId: photo.id });
    }
  } else if (input.action === 'reject' && status === 'active') {
    await updateDanger(transaction, id, { status: 'rejected' });
    await recordRemoval(transaction, target);
    if (photo) await deletePhotos(transaction, [photo.id]);
    await withdrawNotifications(transaction, 'danger', id);
  } else if (input.action === 'restore' && (status === 'rejected' || status === 'resolved')) {
    if (getDangerStatus({ ...row, status: 'active' }, now) === 'expired') {
      throw new ConflictError('danger_expired', `danger (${id}) has expired`);
    }
    await updateDanger(transaction, id, { status: 'active', resolvedAt: null });
    if (status === 'rejected') await recordApproval(transaction, target);
    await alertNearbyUsers(dependencies, transaction, id);
  } else {
    throw new StaleDecisionError(input);
  }
  await publishDangerChange(transaction);
  return {
    authorId: row.userId,
    placeId: row.placeId,
    isApproval: input.action !== 'reject' && status !== 'resolved',
  };
}

export async function applyDangerEdit(
  transaction: Database,
  id: string,
  edit: Omit<DangerEdit, 'reason'>,
): Promise<DecisionOutcome> {
  const row = await lockExistingDanger(transaction, id);
  const { type = row.type, note = row.note, lat = row.lat, lon = row.lon } = edit;
  const isMoved = lat !== row.lat || lon !== row.lon;
  const removedPhotoId = edit.removesPhoto ? row.photoId : null;
  const site = isMoved && (await locateDanger(transaction, { ...row, lat, lon }));
  const noteCheckReasons = note === row.note ? row.noteCheckReasons : [];
  await updateDanger(transaction, id, { type, note, noteCheckReasons, lat, lon, ...site });
  if (removedPhotoId) {
    await recordRemoval(transaction, { targetType: 'photo', targetId: removedPhotoId });
    await deletePhotos(transaction, [removedPhotoId]);
  }
  if (type !== row.type || isMoved) await refreshAlerts(transaction, id);
  await publishDangerChange(transaction);
  const previousValues = {
    ...(type !== row.type && { dangerType: row.type }),
    ...(note !== row.note && { text: row.note }),
    ...(isMoved && { lat: row.lat, lon: row.lon }),
    ...(removedPhotoId && { photoId: removedPhotoId }),
  };
  const isApproval = note !== '' && noteCheckReasons.length < row.noteCheckReasons.length;
  return { authorId: row.userId, placeId: row.placeId, previousValues, isApproval };
}
