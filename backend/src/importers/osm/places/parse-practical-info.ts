import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import { filterHttpUrl } from '../../catalogue/sources';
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

const BARE_HOST = /^[\p{L}\d-]+(?:\.[\p{L}\d-]+)*\.\p{L}{2,}(?:\/|$)/u;

/** Takes the first of a list, and completes "www.example.org". Drops any other scheme than HTTP(S). */
function parseWebsiteUrl(value = ''): string | undefined {
  const [address = ''] = value.trim().split(/\s|;(?=\s|https?:|www\.|$)/);
  const text = filterHttpUrl(BARE_HOST.test(address) ? `http://${address}` : address);
  if (!text) return undefined;
  const { href, hostname, username, password } = new URL(text);
  return username || password || hostname.endsWith('.wikipedia.org') ? undefined : href;
}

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
