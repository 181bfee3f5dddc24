import { type AreaReference, getAreaPath } from '@vadrouille/domain/areas/area-reference';
import { type Href, router } from 'expo-router';

/** `suffix` selects a screen below the page, such as `/map`. */
export function getAreaHref(area: Pick<AreaReference, 'kind' | 'id'>, suffix = ''): Href {
  return `${getAreaPath(area)}${suffix}` as Href;
}

export function openArea(area: Pick<AreaReference, 'kind' | 'id'>): void {
  router.push(getAreaHref(area));
}
