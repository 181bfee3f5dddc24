import { placeFieldsSchema } from '@vadrouille/domain/submissions/submission';

import type { Draft } from '@/features/submissions/draftsStore';

export type DraftField = Exclude<keyof Draft, 'refusal'>;

/** Maps the fields of `POST /photos` and `POST /places` to those of the form. */
const DRAFT_FIELDS: Partial<Record<string, DraftField>> = {
  file: 'photoIds',
  photoIds: 'photoIds',
  name: 'name',
  category: 'category',
  lat: 'coordinates',
  lon: 'coordinates',
  description: 'description',
  gpx: 'gpxFile',
};

/** Returns the first required field, in the form's order, that has no valid value. */
export function findMissingField(
  draft: Draft,
): Exclude<DraftField, 'description' | 'gpxFile'> | null {
  if (draft.photoIds.length === 0) return 'photoIds';
  if (!placeFieldsSchema.shape.name.safeParse(draft.name).success) return 'name';
  if (!draft.category) return 'category';
  return draft.coordinates ? null : 'coordinates';
}

/** Returns the code with which the server rejected `field`. */
export function findFieldCode({ refusal }: Draft, field: DraftField): string | undefined {
  return Object.entries(refusal?.fields ?? {}).find(([name]) => DRAFT_FIELDS[name] === field)?.[1];
}

/** Applies `changes`, and removes the validation error of each changed field. */
export function applyChanges(draft: Draft, changes: Partial<Draft>): Draft {
  const fields = Object.entries(draft.refusal?.fields ?? {}).filter(
    ([name, code]) =>
      !((DRAFT_FIELDS[name] ?? name) in changes) &&
      !(code === 'track_far_from_pin' && 'coordinates' in changes),
  );
  const refusal =
    draft.refusal && fields.length > 0
      ? { ...draft.refusal, fields: Object.fromEntries(fields) }
      : null;
  return { ...draft, refusal, ...changes };
}
