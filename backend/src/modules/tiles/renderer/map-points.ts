import { computeDistanceM, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import Flatbush from 'flatbush';
import type { Feature } from 'geojson';

import type { Database } from '../../../infrastructure/database/database';
import { POINT_KINDS } from '../style/point-layers';
import { interpolateByZoom } from '../style/style-builder';
import type { BaseMap } from './base-map';
import { listRegionLabels } from './bundled-labels';
import { listFallbackPoints } from './fallback-points';
import { hasTowns, listOsmPoints, listTowns, type MapPoint } from './map-points.repository';
import { getPaddedBoundingBox, projectToMercator, type Viewport } from './viewport';

const MIN_POPULATION_BY_ZOOM = {
  4: 500_000,
  5: 190_000,
  6: 50_000,
  7: 15_000,
  8: 4000,
  9: 1000,
  10: 200,
  11: 0,
};

/** A point is hidden by a more important one within this horizontal distance. */
const SPACING_PX_BY_ZOOM = { 4: 34, 6: 44, 8: 52, 10: 52, 12: 40, 14: 26 };
const VERTICAL_SPACING_RATIO = 0.6;

/** Exceeds three spacings plus an icon, so that neighbouring metatiles select the same icons. */
const MARGIN_PX = 170;

/** A gazetteer town this close to an OSM settlement, or to one of its name, is that settlement. */
const SAME_TOWN_DISTANCE_M = 800;
const SAME_NAME_DISTANCE_M = 3000;

const TOWN_KINDS = ['city', 'town', 'village'];

function getTownKind(population: number): string {
  return population >= 90_000 ? 'city' : population >= 8000 ? 'town' : 'village';
}

async function listCandidates(
  database: Database,
  baseMap: BaseMap,
  viewport: Viewport,
): Promise<MapPoint[]> {
  const { zoom, metersPerPixel } = viewport;
  const bbox = getPaddedBoundingBox(viewport, MARGIN_PX);
  // A metre on the ground is under two Mercator metres in France.
  const osmMarginPx = MARGIN_PX + (2 * SAME_NAME_DISTANCE_M) / metersPerPixel;
  const minPopulation = Math.round(interpolateByZoom(zoom, MIN_POPULATION_BY_ZOOM));
  const osmPoints = await listOsmPoints(
    database,
    getPaddedBoundingBox(viewport, osmMarginPx),
    zoom,
  );
  const osmTowns = osmPoints.filter(({ kind }) => TOWN_KINDS.includes(kind));
  const hasGazetteer = await hasTowns(database);
  const bundledTowns = baseMap.towns.filter(
    (town) =>
      town.population >= minPopulation &&
      !(hasGazetteer && town.isFrench) &&
      isInBoundingBox(town, bbox),
  );
  const towns = [...(await listTowns(database, bbox, minPopulation)), ...bundledTowns]
    // GeoNames lists the arrondissements of large cities as towns, such as "Lyon 03".
    .filter((town) => !/ \d/.test(town.name))
    .filter((town) =>
      osmTowns.every(
        (osmTown) =>
          computeDistanceM(town, osmTown) >
          (town.name === osmTown.name ? SAME_NAME_DISTANCE_M : SAME_TOWN_DISTANCE_M),
      ),
    )
    .map((town) => ({ ...town, kind: getTownKind(town.population), elevationM: null }));
  const fallbackPoints = await listFallbackPoints(database, bbox, viewport, [
    ...osmPoints,
    ...towns,
  ]);
  return [...listRegionLabels(zoom), ...osmPoints, ...towns, ...fallbackPoints].filter((point) =>
    isInBoundingBox(point, bbox),
  );
}

function compareImportance(left: MapPoint, right: MapPoint): number {
  return (
    POINT_KINDS.indexOf(left.kind) - POINT_KINDS.indexOf(right.kind) ||
    (right.population ?? right.elevationM ?? 0) - (left.population ?? left.elevationM ?? 0) ||
    left.lon - right.lon ||
    left.lat - right.lat
  );
}

/**
 * Returns the points to draw in Web Mercator, the most important first. Only those inside
 * `viewport` have a text, so that each label belongs to one metatile.
 */
export async function selectMapPoints(
  database: Database,
  baseMap: BaseMap,
  viewport: Viewport,
): Promise<Feature[]> {
  const points = (await listCandidates(database, baseMap, viewport))
    .filter(({ kind }) => POINT_KINDS.includes(kind))
    .sort(compareImportance);
  if (points.length === 0) return [];
  const tree = new Flatbush(points.length);
  for (const point of points) tree.add(...projectToMercator(point));
  tree.finish();

  const [west, south, east, north] = viewport.extent;
  const dx = interpolateByZoom(viewport.zoom, SPACING_PX_BY_ZOOM) * viewport.metersPerPixel;
  const dy = dx * VERTICAL_SPACING_RATIO;
  const conflicts = points.map((point, rank) => {
    const [x, y] = projectToMercator(point);
    return tree.search(x - dx, y - dy, x + dx, y + dy, (otherRank) => otherRank < rank);
  });
  // A full greedy selection would depend on points at any distance, so it stops after two rounds.
  const isHidden = conflicts.map((ranks) => ranks.some((rank) => conflicts[rank]?.length === 0));
  return points.flatMap((point, rank): Feature[] => {
    if (conflicts[rank]?.some((otherRank) => !isHidden[otherRank])) return [];
    const [x, y] = projectToMercator(point);
    const isInside = x >= west && x < east && y >= south && y < north;
    const properties = {
      class: point.kind,
      name: isInside ? (point.name ?? '') : '',
      elevation: isInside && point.elevationM ? `${point.elevationM}\u00a0m` : '',
    };
    return [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates: [x, y] } }];
  });
}
