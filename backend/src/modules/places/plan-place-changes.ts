import { hash, randomUUID } from 'node:crypto';

import type { BathingQuality, BathingSeason } from '@vadrouille/domain/places/bathing';
import type { PlaceCredit } from '@vadrouille/domain/places/place';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';
import { parse as parseUuid, v5 as createNameUuid } from 'uuid';

import type { DescriptionParts } from './descriptions/description-parts';
import type { PlaceOverrides, TrailStage } from './places.tables';
import { buildPlaceSearchVector } from './search-index.repository';

/** One distinct place: the imported columns of the `places` table. */
export interface CataloguePlace extends Required<PlaceOverrides> {
  /** Distinct ids of the merged records, best source first. An id belongs to one place only. */
  sourceIds: string[];
  /** The hash of the track selected for a hike. */
  trackHash: string | undefined;
  trailStage?: TrailStage;
  otherNames: string[];
  /** Set when the description is composed. */
  descriptionParts?: DescriptionParts;
  isImportedLandmark: boolean;
  /** One of the `sourceIds` of the site that this place is a part of. */
  parentSourceId?: string;
  /** One of the `sourceIds` of the replica or visitor centre of a closed place. */
  alternativeSourceId?: string;
  labels: PlaceLabel[];
  marketWeekdays: number[];
  practicalInfo: PracticalInfo;
  bathingQuality?: BathingQuality;
  bathingSeason?: BathingSeason;
  wikipediaUrl: string | null;
  wikipediaEnUrl?: string;
  credits: PlaceCredit[];
  notability: number;
}

const PLACE_ID_NAMESPACE = parseUuid('7b0f3c52-8f4e-4d0a-b6a1-2c9d5e7f1a34');

/** A place written by an earlier import. */
export interface StoredPlace {
  placeId: string;
  sourceIds: readonly string[];
  contentHash: string;
  isWithdrawn: boolean;
  overrides: PlaceOverrides | null;
}

export interface PlaceWrite {
  placeId: string;
  place: CataloguePlace & { parentId: string | null; alternativeId: string | null };
}

export interface PlaceChanges {
  added: PlaceWrite[];
  /** Includes the withdrawn places that return. */
  updated: PlaceWrite[];
  withdrawnIds: string[];
  /** Every redirect that applies after the import, old and new. */
  redirects: { oldPlaceId: string; placeId: string }[];
}

export function computeContentHash(
  place: CataloguePlace,
  searchVector = buildPlaceSearchVector(place),
): string {
  // The vector is hashed too, so that a release with other search rules rewrites the place.
  return hash('sha1', JSON.stringify(place) + searchVector, 'base64url');
}

/**
 * Compares the rebuilt catalogue with the stored places. A stored id follows its best source that
 * still has a place. If several ids lead to one place, the first in `storedPlaces` keeps it and the
 * others redirect to it. It inherits their moderators' edits of the fields that it has no edit of.
 */
export function planPlaceChanges(
  places: readonly CataloguePlace[],
  storedPlaces: readonly StoredPlace[],
): PlaceChanges {
  const placesBySourceId = new Map<string, CataloguePlace>();
  for (const place of places) {
    for (const sourceId of place.sourceIds) placesBySourceId.set(sourceId, place);
  }

  const changes: PlaceChanges = { added: [], updated: [], withdrawnIds: [], redirects: [] };
  const idsByPlace = new Map<CataloguePlace, string>();
  const storedPlacesByPlace = new Map<CataloguePlace, StoredPlace>();
  for (const storedPlace of storedPlaces) {
    const { placeId, sourceIds, isWithdrawn } = storedPlace;
    const place = sourceIds.map((sourceId) => placesBySourceId.get(sourceId)).find(Boolean);
    const mergeTargetId = place && idsByPlace.get(place);
    if (place && !mergeTargetId) {
      idsByPlace.set(place, placeId);
      storedPlacesByPlace.set(place, storedPlace);
      continue;
    }
    if (!isWithdrawn) changes.withdrawnIds.push(placeId);
    if (!mergeTargetId) continue;
    changes.redirects.push({ oldPlaceId: placeId, placeId: mergeTargetId });
    const successor = storedPlacesByPlace.get(place)!;
    const overrides = { ...storedPlace.overrides, ...successor.overrides };
    storedPlacesByPlace.set(place, { ...successor, overrides });
  }

  const storedIds = new Set(storedPlaces.map((storedPlace) => storedPlace.placeId));
  for (const place of places) {
    if (idsByPlace.has(place)) continue;
    // A derived id keeps links valid in a rebuilt database. It is taken only after a split.
    const derivedId = createNameUuid(String(place.sourceIds[0]), PLACE_ID_NAMESPACE);
    idsByPlace.set(place, storedIds.has(derivedId) ? randomUUID() : derivedId);
  }

  function findPlaceId(sourceId: string | undefined): string | null {
    const place = sourceId === undefined ? undefined : placesBySourceId.get(sourceId);
    return (place && idsByPlace.get(place)) ?? null;
  }

  for (const [place, placeId] of idsByPlace) {
    const storedPlace = storedPlacesByPlace.get(place);
    const parentId = findPlaceId(place.parentSourceId);
    const alternativeId = findPlaceId(place.alternativeSourceId);
    const write = {
      placeId,
      place: { ...place, parentId, alternativeId, ...storedPlace?.overrides },
    };
    if (!storedPlace) changes.added.push(write);
    else if (storedPlace.isWithdrawn || computeContentHash(write.place) !== storedPlace.contentHash)
      changes.updated.push(write);
  }
  return changes;
}
