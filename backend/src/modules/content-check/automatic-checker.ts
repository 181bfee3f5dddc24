import {
  type CheckReason,
  type CheckResult,
  createCheckResult,
} from '@vadrouille/domain/contributions/check-reason';

import { isBlankImage } from '../../infrastructure/images/image-analysis';
import { computeUnsafeProbability } from '../../infrastructure/images/image-classifier';
import type {
  CheckedContent,
  CheckedPhoto,
  SubmissionChecker,
} from '../../infrastructure/submission-checker';
import { areNamesSimilar } from './name-similarity';
import { listTextReasons, removeInterjections } from './text-rules';

const UNSAFE_MIN_PROBABILITY = 0.5;

function listNameReasons({
  name,
  nearbyPlaceNames = [],
  localityNames,
}: CheckedContent): CheckReason[] {
  if (name === undefined) return [];
  const reasons = listTextReasons(name, localityNames);
  if (!/\p{L}/u.test(name)) reasons.push('gibberish');
  if (nearbyPlaceNames.some((other) => areNamesSimilar(name, other))) reasons.push('duplicate');
  else if (nearbyPlaceNames.length > 0) reasons.push('possible_duplicate');
  return reasons;
}

async function listPhotoReasons({ content, isReused }: CheckedPhoto): Promise<CheckReason[]> {
  if (await isBlankImage(content)) return ['blank_photo'];
  const reasons: CheckReason[] = isReused ? ['reused_photo'] : [];
  const isSafe = (await computeUnsafeProbability(content)) < UNSAFE_MIN_PROBABILITY;
  return isSafe ? reasons : [...reasons, 'unsafe_photo'];
}

/** Applies the duplicate and text rules and the bundled image classifier. */
export const automaticChecker: SubmissionChecker = {
  async checkContent(content: CheckedContent): Promise<CheckResult> {
    const { text = '', photos = [], localityNames } = content;
    const photoReasons = await Promise.all(photos.map(listPhotoReasons));
    return createCheckResult([
      ...listNameReasons(content),
      ...listTextReasons(removeInterjections(text), localityNames),
      ...photoReasons.flat(),
    ]);
  },
};
