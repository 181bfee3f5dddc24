import { selectFeatures } from './layers.repository';
import { COLORS } from './palette';
import {
  createStroke,
  createUniformLayer,
  interpolateByZoom,
  type MapLayer,
  matchClasses,
  type Rule,
  type Symbolizer,
  type ZoomStops,
} from './style-builder';

const ROADS: [classNames: string, fill: string, casing: string, widths: ZoomStops][] = [
  [
    'motorway trunk',
    COLORS.motorway,
    COLORS.motorwayCasing,
    { 5: 0.5, 9: 1.3, 12: 2.4, 14: 4, 16: 8 },
  ],
  ['primary', COLORS.primaryRoad, COLORS.primaryRoadCasing, { 8: 0.6, 11: 1.6, 14: 4, 16: 8 }],
  [
    'secondary',
    COLORS.secondaryRoad,
    COLORS.secondaryRoadCasing,
    { 9: 0.5, 12: 1.9, 14: 3.6, 16: 7.5 },
  ],
  ['tertiary', COLORS.minorRoad, COLORS.minorRoadCasing, { 11: 0.8, 12: 1.6, 14: 3.2, 16: 7 }],
  ['minor', COLORS.minorRoad, COLORS.minorRoadCasing, { 12: 0.5, 13: 0.9, 14: 2, 16: 5 }],
  ['pedestrian', COLORS.halo, COLORS.minorRoadCasing, { 14: 1.5, 16: 3.6 }],
  ['service', COLORS.minorRoad, COLORS.minorRoadCasing, { 14: 0.6, 15: 1.5, 16: 2.4 }],
];

/** A narrower road is one line, of its casing's colour. */
const MIN_CASED_WIDTH = 1.5;
const LINK_WIDTH_RATIO = 0.65;

const PATH_DASHES = [5, 1.5];

/** Each difficulty has its own dash pattern, so that colour is not the only signal. */
const PATHS: [filter: string, color: string, widthRatio: number, dashes: number[]][] = [
  ['[is_private] or [is_tunnel]', COLORS.minorRoadCasing, 0.7, [2, 2]],
  [matchClasses('via_ferrata'), COLORS.text, 2.2, [0.6, 1.6]],
  ['[sac_scale] >= 4', COLORS.alpinePath, 1.15, [1.1, 1.5]],
  ['[sac_scale] >= 2', COLORS.path, 1.05, [2.2, 1.5]],
  [matchClasses('track'), COLORS.track, 0.9, [7, 1.6]],
  [`${matchClasses('path bridleway')} or [sac_scale] = 1`, COLORS.path, 1, PATH_DASHES],
  [matchClasses('steps'), COLORS.footway, 2, [0.7, 0.7]],
  [matchClasses('cycleway'), COLORS.cycleway, 0.7, [4, 1.5]],
  [matchClasses('footway'), COLORS.footway, 0.7, [2.5, 1.2]],
];

/** Of an extract's paths, and of the catalogue's walks. */
export const PATH_MIN_ZOOM = 12;

/** Below it, a walk's casing would cost more to draw than it shows. */
const WALK_CASING_MIN_ZOOM = 14;

const PATH_WIDTHS = { 12: 0.75, 14: 1.35, 16: 1.8 };

interface RoadStyle {
  fill: string;
  casing: string;
  width: number;
}

export function createRoadLayer(zoom: number): MapLayer {
  const casingWidth = interpolateByZoom(zoom, { 11: 0.9, 16: 1.4 });
  const createPass = (condition: string, getStrokes: (road: RoadStyle) => Symbolizer[]): Rule[] =>
    ROADS.flatMap(([classNames, fill, casing, widths]) => {
      const filter = `${condition} and ${matchClasses(classNames)}`;
      const width = interpolateByZoom(zoom, widths);
      return [
        {
          filter: `[is_link] and ${filter}`,
          symbolizers: getStrokes({ fill, casing, width: width * LINK_WIDTH_RATIO }),
        },
        { filter, symbolizers: getStrokes({ fill, casing, width }) },
      ];
    });
  const getFillStrokes = ({ fill, width }: RoadStyle): Symbolizer[] =>
    width < MIN_CASED_WIDTH ? [] : [createStroke(fill, width)];

  const passes = [
    createPass('[is_tunnel]', ({ casing, width }) => [
      createStroke(casing, width * 0.7, { 'stroke-dasharray': '4,2', 'stroke-opacity': 0.4 }),
    ]),
    createPass('[is_tunnel] = false', ({ casing, width }) => [
      createStroke(casing, width < MIN_CASED_WIDTH ? width : width + casingWidth),
    ]),
    createPass('[is_tunnel] = false', getFillStrokes),
  ];
  if (zoom >= 15) {
    passes.push(
      createPass('[is_bridge]', ({ width }) => [
        createStroke(COLORS.railway, width + 2, { 'stroke-linecap': 'butt' }),
      ]),
      createPass('[is_bridge]', getFillStrokes),
    );
  }
  return { source: selectFeatures('osm_roads', zoom), passes };
}

function createPathCasing(width: number): Symbolizer {
  return createStroke(COLORS.halo, width * 2.2, {
    'stroke-opacity': 0.5,
    'stroke-linecap': 'butt',
  });
}

function createDashes(
  color: string,
  width: number,
  widthRatio: number,
  dashes: number[],
): Symbolizer {
  return createStroke(color, width * widthRatio, {
    'stroke-dasharray': dashes.map((length) => length * width).join(),
  });
}

/** Draws the catalogue's walks like a path of unknown difficulty. */
export function createWalkLayer(zoom: number): MapLayer {
  const width = interpolateByZoom(zoom, PATH_WIDTHS);
  const dashes = createDashes(COLORS.path, width, 1, PATH_DASHES);
  const casings = zoom >= WALK_CASING_MIN_ZOOM ? [createPathCasing(width)] : [];
  return createUniformLayer('walks', ...casings, dashes);
}

export function createPathLayer(zoom: number): MapLayer {
  const width = interpolateByZoom(zoom, PATH_WIDTHS);
  const casingRule = {
    filter: `[is_private] = false and [is_tunnel] = false and ${matchClasses('path bridleway track')}`,
    symbolizers: [createPathCasing(width)],
  };
  const rules = PATHS.map(([filter, color, widthRatio, dashes]) => ({
    filter,
    symbolizers: [createDashes(color, width, widthRatio, dashes)],
  }));
  return { source: selectFeatures('osm_paths', zoom), passes: [[casingRule], rules] };
}

export function createRailwayLayer(zoom: number): MapLayer {
  const width = interpolateByZoom(zoom, { 9: 0.6, 16: 1.5 });
  const createTicks = (color: string, spacing: number): Symbolizer[] =>
    zoom >= 12 ? [createStroke(color, width * 3.5, { 'stroke-dasharray': `1,${spacing}` })] : [];
  const symbolizersByClass = {
    'rail funicular': [createStroke(COLORS.railway, width), ...createTicks(COLORS.railway, 9)],
    'siding tram': [createStroke(COLORS.railway, width / 2)],
    aerialway: [createStroke(COLORS.secondaryText, 0.7), ...createTicks(COLORS.secondaryText, 22)],
  };
  const rules = Object.entries(symbolizersByClass).map(([classNames, symbolizers]) => ({
    filter: `[is_tunnel] = false and ${matchClasses(classNames)}`,
    symbolizers,
  }));
  return { source: selectFeatures('osm_railways', zoom), passes: [rules] };
}
