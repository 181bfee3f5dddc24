import { create as createXml } from 'xmlbuilder2';

import { FONTS } from './assets';
import { COLORS } from './palette';

/** Features that the renderer computes for each metatile. */
export type FeatureSource =
  'land' | 'countries' | 'lakes' | 'rivers' | 'contours' | 'points' | 'walks';

/** A query with a `geometry` column, in which Mapnik replaces `!bbox!` by the drawn box. */
export interface SqlSource {
  sql: string;
}

/** Attributes of Mapnik's XML reference. An undefined one is left out. */
export type Attributes = Record<string, string | number | boolean | undefined>;

export interface Symbolizer {
  type: 'Polygon' | 'Line' | 'Markers' | 'Text';
  attributes: Attributes;
  expression?: string;
}

export interface Rule {
  filter?: string;
  symbolizers: Symbolizer[];
}

export interface MapLayer {
  source: FeatureSource | SqlSource;
  /** Each pass draws every feature with the first rule that it matches. */
  passes: Rule[][];
}

export type ZoomStops = Record<number, number>;

const MERCATOR_SRS = 'epsg:3857';

/** The connection settings come from the PG* variables of the render process. */
const POSTGIS_PARAMETERS = {
  type: 'postgis',
  geometry_field: 'geometry',
  srid: 3857,
  extent: '-20037509,-20037509,20037509,20037509',
  application_name: 'vadrouille-tiles',
};

/** Interpolates linearly between `stops`, and is constant beyond the first and the last. */
export function interpolateByZoom(zoom: number, stops: ZoomStops): number {
  const entries = Object.entries(stops).map(([key, value]) => ({ zoom: Number(key), value }));
  const lower = entries.findLast((stop) => stop.zoom <= zoom);
  const upper = entries.find((stop) => stop.zoom > zoom);
  if (!lower || !upper) return (lower ?? upper)?.value ?? 0;
  return (
    lower.value + ((upper.value - lower.value) * (zoom - lower.zoom)) / (upper.zoom - lower.zoom)
  );
}

/** Returns a filter for any of the space-separated `classNames`. */
export function matchClasses(classNames: string): string {
  const conditions = classNames.split(' ').map((name) => `[class] = '${name}'`);
  return `(${conditions.join(' or ')})`;
}

/** Returns a layer that draws all its features alike. */
export function createUniformLayer(
  source: MapLayer['source'],
  ...symbolizers: Symbolizer[]
): MapLayer {
  return { source, passes: [[{ symbolizers }]] };
}

export function createFill(fill: string, attributes?: Attributes): Symbolizer {
  return { type: 'Polygon', attributes: { fill, ...attributes } };
}

export function createStroke(stroke: string, width: number, attributes?: Attributes): Symbolizer {
  return {
    type: 'Line',
    attributes: {
      stroke,
      'stroke-width': width,
      'stroke-linejoin': 'round',
      'stroke-linecap': attributes?.['stroke-dasharray'] ? 'butt' : 'round',
      ...attributes,
    },
  };
}

/** The text avoids other texts and the edges of the metatile, so it is never cut. */
export function createText(expression: string, attributes: Attributes): Symbolizer {
  return {
    type: 'Text',
    expression,
    attributes: {
      'face-name': FONTS.regular,
      fill: COLORS.text,
      'halo-fill': COLORS.halo,
      'halo-opacity': 0.85,
      'halo-radius': 1.3,
      'avoid-edges': true,
      margin: 2,
      ...attributes,
    },
  };
}

/** Returns the Mapnik XML that draws `layers` in order. */
export function serializeStyle(layers: readonly MapLayer[]): string {
  const map = createXml().ele('Map', { srs: MERCATOR_SRS });
  layers.forEach(({ source, passes }, layerIndex) => {
    const styleNames = passes.map((rules, passIndex) => {
      const name = `style-${layerIndex}-${passIndex}`;
      const style = map.ele('Style', { name, 'filter-mode': 'first' });
      for (const { filter, symbolizers } of rules) {
        const rule = style.ele('Rule');
        if (filter) rule.ele('Filter').txt(filter);
        for (const { type, attributes, expression } of symbolizers) {
          const symbolizer = rule.ele(`${type}Symbolizer`, attributes);
          if (expression) symbolizer.txt(expression);
        }
      }
      return name;
    });

    const layer = map.ele('Layer', {
      name: `layer-${layerIndex}`,
      srs: MERCATOR_SRS,
      'cache-features': passes.length > 1,
    });
    for (const name of styleNames) layer.ele('StyleName').txt(name);
    if (typeof source === 'string') return;
    const datasource = layer.ele('Datasource');
    const parameters = { ...POSTGIS_PARAMETERS, table: `(${source.sql}) AS features` };
    for (const [name, value] of Object.entries(parameters)) {
      datasource.ele('Parameter', { name }).txt(String(value));
    }
  });
  return map.end();
}
