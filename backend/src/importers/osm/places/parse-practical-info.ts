import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import { parseWebsiteUrl } from '../../catalogue/sources';
import type { Tags } from '../pbf/osm-elements';
import { createTagMatcher } from '../tag-values';

const matchFee = createTagMatcher<PracticalInfo['fee']>([
  ['fee=no', 'free'],
  ['fee=yes', 'paid'],
  ['fee=donation', 'donation'],
]);

const matchWheelchairAccess = createTagMatcher<PracticalInfo['wheelchairAccess']>([
  ['wheelchair=yes|designated', 'yes'],
  ['wheelchair=limited', 'limited'],
  ['wheelchair=no', 'no'],
]);

const matchDogAccess = createTagMatcher<PracticalInfo['dogAccess']>([
  ['dog=yes|designated|unleashed', 'yes'],
  ['dog=leashed', 'leashed'],
  ['dog=outside', 'outside'],
  ['dog=no', 'no'],
]);

export function parsePracticalInfo(tags: Tags): PracticalInfo {
  return {
    openingHours:
      tags
        .get('opening_hours')
        ?.replace(/[\p{Cc}\s]+/gu, ' ')
        .trim() || undefined,
    fee: tags.has('fee:conditional') ? 'conditional' : matchFee(tags),
    websiteUrl:
      parseWebsiteUrl(tags.get('website')) ?? parseWebsiteUrl(tags.get('contact:website')),
    wheelchairAccess: matchWheelchairAccess(tags),
    dogAccess: tags.has('dog:conditional') ? 'conditional' : matchDogAccess(tags),
  };
}
