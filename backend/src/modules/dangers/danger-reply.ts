import type { Danger } from '@vadrouille/domain/dangers/danger';
import type { ModeratedDanger } from '@vadrouille/domain/dangers/moderated-danger';

import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import {
  createSignedQuery,
  type SigningDependencies,
} from '../../infrastructure/images/photo-signature';
import type { DangerRow } from './dangers.repository';

export function getDangerStatus({ status, expiresAt }: DangerRow, now: Date): Danger['status'] {
  return status === 'active' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
}

function convertPhoto(
  { id }: NonNullable<DangerRow['photo']>,
  query: string = '',
): Danger['photo'] {
  const [url, thumbnailUrl] = [getPhotoUrl(id, 'full'), getPhotoUrl(id, 'thumbnail')];
  return { url: url + query, thumbnailUrl: thumbnailUrl + query };
}

/** Omits the author, and a note or photo that the automatic check has hidden. */
export function convertDangerRow(row: DangerRow, now: Date, viewerId?: string): Danger {
  const { id, placeId, type, lat, lon, photo } = row;
  return {
    id,
    placeId,
    placeName: row.place.name,
    isOnRoute: row.isOnRoute,
    type,
    note: row.noteCheckReasons.length === 0 ? row.note : '',
    lat,
    lon,
    photo: photo?.status === 'visible' ? convertPhoto(photo) : null,
    status: getDangerStatus(row, now),
    isOwn: row.userId === viewerId,
    observedAt: row.observedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
  };
}

export function listCheckReasons(row: DangerRow): ModeratedDanger['checkReasons'] {
  return [...new Set([...row.noteCheckReasons, ...(row.photo?.checkReasons ?? [])])];
}

export function convertModeratedDangerRow(
  dependencies: SigningDependencies,
  row: DangerRow,
): ModeratedDanger {
  const { place, author, note, photo } = row;
  return {
    ...convertDangerRow(row, dependencies.clock.getNow()),
    place,
    author,
    note,
    photo: photo && convertPhoto(photo, createSignedQuery(dependencies, photo.id)),
    checkReasons: listCheckReasons(row),
  };
}
