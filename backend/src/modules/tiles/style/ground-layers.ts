import { COAST_POLYGONS, EXTRACT_BOXES, selectFeatures } from './layers.repository';
import { COLORS, FORESHORE_COLORS, LAND_COVER_COLORS } from './palette';
import {
  type Attributes,
  createFill,
  createStroke,
  createUniformLayer,
  interpolateByZoom,
  type MapLayer,
  matchClasses,
  type Rule,
} from './style-builder';

/** Up to this zoom, relief comes from any elevation model, however coarse. */
export const OVERVIEW_RELIEF_MAX_ZOOM = 9;

/** From this zoom, an extract's coast and waters replace the bundled ones. */
export const OSM_WATER_MIN_ZOOM = 9;

/** The bundled rivers are up to 3 km off, which would mislead at a higher zoom. */
export const BUNDLED_RIVER_MAX_ZOOM = 9;

export const ON_LAND: Attributes = { 'comp-op': 'src-atop' };
const ERASE_ATTRIBUTES: Attributes = { 'comp-op': 'dst-out' };

function createCoverRules(colors: Record<string, string>, attributes?: Attributes): Rule[] {
  return Object.entries(colors).map(([classNames, color]) => ({
    filter: matchClasses(classNames),
    symbolizers: [createFill(color, attributes)],
  }));
}

export function createBundledWaterLayers(zoom: number): MapLayer[] {
  const riverWidth = interpolateByZoom(zoom, { 4: 0.5, 9: 1.6 });
  const rivers = createUniformLayer('rivers', createStroke(COLORS.waterLine, riverWidth, ON_LAND));
  const lakes = createUniformLayer(
    'lakes',
    createStroke(COLORS.waterLine, 1, ON_LAND),
    createFill(COLORS.water, ON_LAND),
  );
  return zoom <= BUNDLED_RIVER_MAX_ZOOM ? [rivers, lakes] : [lakes];
}

/** The layers under the hillshade. They leave the sea transparent, which masks later layers. */
export function createGroundLayers(zoom: number): MapLayer[] {
  const shoreWidth = interpolateByZoom(zoom, { 4: 0.8, 10: 1.4 });
  const hasOsmWater = zoom >= OSM_WATER_MIN_ZOOM;
  return [
    createUniformLayer('land', createStroke(COLORS.waterLine, shoreWidth), createFill(COLORS.land)),
    ...(hasOsmWater ? createBundledWaterLayers(zoom) : []),
    hasOsmWater && createUniformLayer(EXTRACT_BOXES, createFill(COLORS.land, ON_LAND)),
    hasOsmWater && {
      source: COAST_POLYGONS,
      passes: [
        [
          { filter: '[is_land]', symbolizers: [createFill(COLORS.land, { gamma: 0 })] },
          { symbolizers: [createFill(COLORS.water, ERASE_ATTRIBUTES)] },
        ],
      ],
    },
    {
      source: selectFeatures('osm_land_cover', zoom),
      passes: [
        [...createCoverRules(LAND_COVER_COLORS, ON_LAND), ...createCoverRules(FORESHORE_COLORS)],
      ],
    },
  ].filter((layer) => layer !== false);
}
