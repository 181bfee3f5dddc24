import type { Tags } from '../osm/pbf/osm-elements';

/** These are most of the nodes with a `highway` tag, and they change no route. */
const IGNORED_HIGHWAY_NODES = new Set(['crossing', 'street_lamp', 'bus_stop', 'turning_circle']);

const FOOTPATHS = new Set(['path', 'footway', 'pedestrian', 'steps', 'cycleway', 'bridleway']);
const PAVED_SURFACES = new Set(['paved', 'asphalt', 'concrete']);
const PERMITTING_VALUES = new Set(['yes', 'designated', 'permissive']);

export function isRoutingNode(tags: Tags): boolean {
  const highway = tags.get('highway');
  return (
    tags.has('barrier') ||
    tags.has('access') ||
    (highway !== undefined && !IGNORED_HIGHWAY_NODES.has(highway))
  );
}

export function isRoutingWay(tags: Tags): boolean {
  return tags.has('highway') || tags.get('route') === 'ferry';
}

/** To end near a place, Valhalla would take any forest track, or a path open to its residents. */
function isClosedToCars(tags: Tags): boolean {
  const highway = tags.get('highway') ?? '';
  if (highway !== 'track') return FOOTPATHS.has(highway);
  return !(
    tags.get('tracktype') === 'grade1' ||
    PAVED_SURFACES.has(tags.get('surface') ?? '') ||
    PERMITTING_VALUES.has(tags.get('motorcar') ?? tags.get('motor_vehicle') ?? '')
  );
}

export function convertWayTags(tags: Tags): Record<string, string> {
  return {
    ...Object.fromEntries(tags),
    ...(isClosedToCars(tags) && { motor_vehicle: 'no', motorcar: 'no' }),
    // A route's summary reports tolls but not grades, so this flags the walks that use a T3 path.
    ...(tags.get('sac_scale')?.includes('demanding_mountain_hiking') && { toll: 'yes' }),
  };
}
