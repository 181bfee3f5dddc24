import { type Waymark, WAYMARK_COLORS } from '@vadrouille/domain/trails/trail-ways';

import type { RelationInput } from '../osm/pbf/encode-osm-pbf';
import type { Tags } from '../osm/pbf/osm-elements';
import { createTagMatcher } from '../osm/tag-values';

/** From the network whose marks a walker is least likely to follow on the ground. */
const NETWORKS = ['iwn', 'lwn', 'rwn', 'nwn'];

const matchOpenRoute = createTagMatcher([
  ['state=proposed|abandoned|disused disused=yes', false],
  ['route=hiking|foot|walking', true],
]);

export function isWalkingRoute(tags: Tags): boolean {
  return tags.get('type') === 'route' && matchOpenRoute(tags) === true;
}

/** Reads `waycolor:background:foreground:foreground2`. The first colour is the map's, not a mark's. */
function parseSymbolColors(symbol = ''): Waymark['colors'] {
  const [, background = '', ...parts] = symbol.split(':');
  const foregrounds = parts.filter((part) => part.includes('_'));
  // A white background is only a placeholder, unless it shows as one half of the mark, as on a GR.
  const isBackgroundPainted =
    !background.startsWith('white') || foregrounds.every((part) => /_(low|upp)er$/.test(part));
  const names = [...(isBackgroundPainted ? [background] : []), ...foregrounds].map(
    (part) => part.split('_')[0],
  );
  return WAYMARK_COLORS.filter((color) => names.includes(color));
}

/** Keeps, for each way, the waymark of the most prominent walking route that follows it. */
export class WaymarkCollector {
  private readonly routesByWayId = new Map<number, { waymark: Waymark; rank: number }>();

  addRoute({ tags = {}, members }: RelationInput): void {
    const label = (tags.ref ?? tags['name:fr'] ?? tags.name)?.trim() || undefined;
    const colors = parseSymbolColors(tags['osmc:symbol']);
    if (!label && colors.length === 0) return;
    const networkRank = NETWORKS.indexOf(tags.network ?? '');
    const rank = networkRank + (colors.length > 0 ? NETWORKS.length + 1 : 0);
    const route = { waymark: { label, colors }, rank };
    for (const { type, id } of members) {
      const previousRank = this.routesByWayId.get(id)?.rank ?? -Infinity;
      if (type === 'way' && rank > previousRank) this.routesByWayId.set(id, route);
    }
  }

  /** In ascending order of way id. */
  listWaymarks(): [wayId: number, waymark: Waymark][] {
    return [...this.routesByWayId]
      .map(([wayId, { waymark }]): [number, Waymark] => [wayId, waymark])
      .sort(([left], [right]) => left - right);
  }
}
