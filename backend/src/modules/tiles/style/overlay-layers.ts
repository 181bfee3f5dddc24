import { createBundledWaterLayers, ON_LAND, OSM_WATER_MIN_ZOOM } from './ground-layers';
import { createLabelLayers } from './label-layers';
import { DRAWN_BOX, selectFeatures } from './layers.repository';
import { COLORS } from './palette';
import { createPointLayer } from './point-layers';
import {
  createFill,
  createStroke,
  createUniformLayer,
  interpolateByZoom,
  type MapLayer,
  matchClasses,
} from './style-builder';
import {
  createPathLayer,
  createRailwayLayer,
  createRoadLayer,
  createWalkLayer,
  PATH_MIN_ZOOM,
} from './transport-layers';

const WATERWAY_WIDTHS = {
  'river canal': { 8: 0.6, 12: 1.6, 16: 4 },
  stream: { 12: 0.6, 16: 1.7 },
  ditch: { 14: 0.4, 16: 0.9 },
};

function createContourLayer(): MapLayer {
  const rules = [
    { filter: "[label] != ''", width: 0.9, opacity: 0.6 },
    { width: 0.55, opacity: 0.42 },
  ].map(({ filter, width, opacity }) => ({
    filter,
    symbolizers: [createStroke(COLORS.contour, width, { ...ON_LAND, 'stroke-opacity': opacity })],
  }));
  return { source: 'contours', passes: [rules] };
}

function createWaterLayers(zoom: number): MapLayer[] {
  const waterwayRules = Object.entries(WATERWAY_WIDTHS).flatMap(([classNames, widths]) => {
    const width = interpolateByZoom(zoom, widths);
    const filter = `${matchClasses(classNames)} and [is_tunnel] = false`;
    return [
      {
        filter: `${filter} and [is_intermittent]`,
        symbolizers: [
          createStroke(COLORS.waterLine, width, { ...ON_LAND, 'stroke-dasharray': '5,2' }),
        ],
      },
      { filter, symbolizers: [createStroke(COLORS.waterLine, width, ON_LAND)] },
    ];
  });
  return [
    createUniformLayer(selectFeatures('osm_coastlines', zoom), createStroke(COLORS.waterLine, 0.7)),
    { source: selectFeatures('osm_waterways', zoom), passes: [waterwayRules] },
    {
      source: selectFeatures('osm_water_areas', zoom),
      passes: [
        [
          {
            filter: '[is_intermittent] = false',
            symbolizers: [createStroke(COLORS.waterLine, 1.2)],
          },
        ],
        [
          {
            filter: '[is_intermittent]',
            symbolizers: [createFill(COLORS.water, { 'fill-opacity': 0.55 })],
          },
          { symbolizers: [createFill(COLORS.water, { gamma: 0.6 })] },
        ],
      ],
    },
  ];
}

function createLandformLayer(zoom: number): MapLayer {
  const width = interpolateByZoom(zoom, { 13: 1, 16: 2.5 });
  const symbolizersByClass = {
    // The ticks are on the right of the way, which is the foot of the cliff.
    cliff: [
      createStroke(COLORS.rock, 0.8),
      createStroke(COLORS.rock, width + 1, {
        'stroke-dasharray': '0.9,3',
        offset: (width + 1) / 2,
      }),
    ],
    ridge: [createStroke(COLORS.rock, 0.7, { 'stroke-opacity': 0.5 })],
    dam: [createStroke(COLORS.railway, width)],
    pier: [createStroke(COLORS.land, width)],
  };
  const rules = Object.entries(symbolizersByClass).map(([className, symbolizers]) => ({
    filter: matchClasses(className),
    symbolizers,
  }));
  return { source: selectFeatures('osm_landforms', zoom), passes: [rules] };
}

function createBuildingLayer(zoom: number): MapLayer {
  const outlines = zoom >= 16 ? [createStroke(COLORS.buildingOutline, 0.5)] : [];
  const rules = [
    { filter: matchClasses('worship'), symbolizers: [createFill(COLORS.landmarkBuilding)] },
    { symbolizers: [createFill(COLORS.building), ...outlines] },
  ];
  return { source: selectFeatures('osm_buildings', zoom), passes: [rules] };
}

/** The layers over the hillshade. */
export function createOverlayLayers(zoom: number): MapLayer[] {
  const borderWidth = interpolateByZoom(zoom, { 4: 0.5, 8: 1, 14: 4 });
  const borderOpacity = interpolateByZoom(zoom, { 8: 0.7, 14: 0.25 });
  return [
    zoom < OSM_WATER_MIN_ZOOM &&
      createUniformLayer(
        'countries',
        createFill(COLORS.foreignLand, { ...ON_LAND, 'fill-opacity': 0.7 }),
      ),
    createContourLayer(),
    ...(zoom < OSM_WATER_MIN_ZOOM ? createBundledWaterLayers(zoom) : createWaterLayers(zoom)),
    createUniformLayer(
      'countries',
      createStroke(COLORS.border, borderWidth, { ...ON_LAND, 'stroke-opacity': borderOpacity }),
    ),
    createUniformLayer(DRAWN_BOX, createFill(COLORS.water, { 'comp-op': 'dst-over' })),
    zoom >= 13 && createLandformLayer(zoom),
    zoom >= 14 && createBuildingLayer(zoom),
    createWalkLayer(zoom),
    createRoadLayer(zoom),
    zoom >= 9 && createRailwayLayer(zoom),
    zoom >= PATH_MIN_ZOOM && createPathLayer(zoom),
    createPointLayer(zoom),
    ...createLabelLayers(zoom),
  ].filter((layer) => layer !== false);
}
