import { FONTS } from './assets';
import { selectAreaLabels, selectLineLabels } from './layers.repository';
import { COLORS } from './palette';
import {
  type Attributes,
  createText,
  createUniformLayer,
  type MapLayer,
  matchClasses,
  type SqlSource,
} from './style-builder';

const LABEL_MIN_ZOOM = 10;

function createLineLabelLayer(source: MapLayer['source'], attributes: Attributes): MapLayer {
  return createUniformLayer(
    source,
    createText('[label]', {
      placement: 'line',
      size: 10.5,
      spacing: 320,
      'repeat-distance': 180,
      'max-char-angle-delta': 20,
      ...attributes,
    }),
  );
}

function createAreaLabelLayer(source: SqlSource, classNames: string, fill: string): MapLayer {
  const text = createText('[name]', {
    'face-name': FONTS.italic,
    fill,
    size: 11.5,
    'wrap-width': 70,
    'line-spacing': -4,
    'repeat-distance': 200,
    'placement-type': 'simple',
    placements: 'C,N,S,E,W',
    dx: 1,
    dy: 1,
  });
  return { source, passes: [[{ filter: matchClasses(classNames), symbolizers: [text] }]] };
}

/** The names of areas and lines. An earlier layer has priority for the free space. */
export function createLabelLayers(zoom: number): MapLayer[] {
  if (zoom < LABEL_MIN_ZOOM) return [];
  const { waterText, natureText, secondaryText, summitText, contourText } = COLORS;
  const windingLine = { 'face-name': FONTS.italic, simplify: 4, smooth: 0.5 };
  return [
    createAreaLabelLayer(selectAreaLabels('osm_water_areas', zoom), 'lake', waterText),
    createLineLabelLayer(selectLineLabels('osm_waterways', 'name', zoom, 2), {
      ...windingLine,
      fill: waterText,
      size: 11,
    }),
    createLineLabelLayer(selectLineLabels('osm_roads', 'ref', zoom, 3), {
      'face-name': FONTS.bold,
      fill: summitText,
      size: 10,
      'halo-radius': 2,
      spacing: 500,
      'repeat-distance': 300,
    }),
    zoom >= 15 &&
      createLineLabelLayer(selectLineLabels('osm_roads', 'name', zoom, zoom === 15 ? 4 : 2), {
        fill: secondaryText,
      }),
    zoom >= 15 &&
      createLineLabelLayer(selectLineLabels('osm_paths', 'name', zoom, 2), {
        ...windingLine,
        fill: summitText,
        dy: 7,
      }),
    createAreaLabelLayer(
      selectAreaLabels('osm_land_cover', zoom),
      'forest park wetland heath glacier beach',
      natureText,
    ),
    createLineLabelLayer('contours', {
      'face-name': FONTS.italic,
      fill: contourText,
      size: 9.5,
      'halo-radius': 1,
      'halo-opacity': 0.6,
      spacing: 420,
      margin: 12,
    }),
  ].filter((layer) => layer !== false);
}
