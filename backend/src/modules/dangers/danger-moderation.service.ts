import type { DangerEdit } from '@vadrouille/domain/dangers/moderated-danger';
import type { DecisionInput } from '@vadrouille/domain/moderation/decision';

import { NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { type DecisionOutcome, StaleDecisionError } from '../moderation/decision-outcome';
import { publishDangerChange } from '../notifications/danger-alerts.service';
import { withdrawNotifications } from '../notifications/inbox.service';
import { deletePhotos } from '../photos/photo-deletion.service';
import { restoreContent } from '../votes/visibility.service';
import { refreshAlerts } from './danger-alerting.service';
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
): Promise<DecisionOutcome> {
  const row = await lockExistingDanger(transaction, input.targetId);
  const { id, photo } = row;
  const status = getDangerStatus(row, now);
  if (input.action === 'approve' && status === 'active' && row.expiresAt !== null) {
    await updateDanger(transaction, id, { expiresAt: null, noteCheckReasons: [] });
    await refreshAlerts(transaction, id);
    if (photo?.hiddenReason === 'check') {
      await restoreContent(transaction, { targetType: 'photo', targetId: photo.id });
    }
  } else if (input.action === 'reject' && status === 'active') {
    await updateDanger(transaction, id, { status: 'rejected' });
    if (photo) await deletePhotos(transaction, [photo.id]);
    await withdrawNotifications(transaction, 'danger', id);
  } else if (input.action === 'restore' && status === 'rejected') {
    await updateDanger(transaction, id, { status: 'active' });
  } else {
    throw new StaleDecisionError(input);
  }
  await publishDangerChange(transaction);
  return { authorId: row.userId, placeId: row.placeId };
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
  if (removedPhotoId) await deletePhotos(transaction, [removedPhotoId]);
  if (type !== row.type || isMoved) await refreshAlerts(transaction, id);
  await publishDangerChange(transaction);
  const previousValues = {
    ...(type !== row.type && { dangerType: row.type }),
    ...(note !== row.note && { text: row.note }),
    ...(isMoved && { lat: row.lat, lon: row.lon }),
    ...(removedPhotoId && { photoId: removedPhotoId }),
  };
  return { authorId: row.userId, placeId: row.placeId, previousValues };
}
