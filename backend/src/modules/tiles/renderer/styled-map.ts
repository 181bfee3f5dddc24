import { promisify } from 'node:util';

import mapnik from '@mapnik/mapnik';
import type { Feature } from 'geojson';

import { type FeatureSource, type MapLayer, serializeStyle } from '../style/style-builder';
import type { Viewport } from './viewport';

/** Covers half of the widest line or icon. Labels never cross the edge, so they need none. */
const BUFFER_PX = 16;

export interface Scene {
  viewport: Viewport;
  scale: number;
  features: Record<FeatureSource, Feature[]>;
}

/** Draws `scene` over the content of `image`. */
export type DrawLayers = (image: mapnik.Image, scene: Scene) => Promise<void>;

function createDatasource(features: Feature[]): mapnik.Datasource {
  const inline = JSON.stringify({ type: 'FeatureCollection', features });
  return new mapnik.Datasource({ type: 'geojson', inline });
}

/** Compiles `layers` once. The returned function supports one call at a time. */
export function compileLayers(layers: readonly MapLayer[]): DrawLayers {
  const map = new mapnik.Map(1, 1);
  map.fromStringSync(serializeStyle(layers), { strict: true });
  const mapnikLayers = map.layers();

  return async (image, { viewport, scale, features }) => {
    // A map stores copies of its layers, so replacing a datasource means adding them again.
    map.layers().forEach(() => map.remove_layer(0));
    const datasources: Partial<Record<FeatureSource, mapnik.Datasource>> = {};
    layers.forEach(({ source }, index) => {
      const layer = mapnikLayers[index] as mapnik.Layer;
      if (typeof source === 'string') {
        if (features[source].length === 0) return;
        layer.datasource = datasources[source] ??= createDatasource(features[source]);
      }
      map.add_layer(layer);
    });
    map.resize(viewport.sizePx * scale, viewport.sizePx * scale);
    map.bufferSize = BUFFER_PX * scale;
    map.extent = viewport.extent;
    await promisify(map.render.bind(map))(image, { scale });
  };
}
