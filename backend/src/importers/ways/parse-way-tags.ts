import type { PathType } from '@vadrouille/domain/trails/trail-ways';

import type { WayAttributes } from '../../modules/routing/ways/way-table';
import type { Tags } from '../osm/pbf/osm-elements';
import { parseWayAttributes } from '../osm/routes/list-stretches';
import { createTagMatcher } from '../osm/tag-values';

const findPathType = createTagMatcher<PathType>([
  ['highway=via_ferrata', 'via_ferrata'],
  ['highway=steps', 'steps'],
  ['footway=sidewalk|crossing', 'street'],
  ['highway=path|footway|bridleway|cycleway', 'path'],
  ['highway=track', 'track'],
  ['highway=unclassified|residential|living_street|pedestrian|service', 'street'],
  ['highway=trunk|primary|secondary|tertiary', 'road'],
  ['highway=trunk_link|primary_link|secondary_link|tertiary_link', 'road'],
]);

/** Returns undefined for a way that is not walked, such as a ferry or a motorway. */
export function parseWayTags(tags: Tags): WayAttributes | undefined {
  const pathType = tags.has('via_ferrata_scale') ? 'via_ferrata' : findPathType(tags);
  return pathType && { pathType, ...parseWayAttributes(tags) };
}
