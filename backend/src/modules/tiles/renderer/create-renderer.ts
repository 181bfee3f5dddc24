import path from 'node:path';
import { promisify } from 'node:util';

import mapnik from '@mapnik/mapnik';
import { TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import { listTiles } from '@vadrouille/domain/tiles/tile';

import type { Database } from '../../../infrastructure/database/database';
import { createElevationSampler } from '../../elevation/elevation-sampler';
import type { RenderTiles } from '../metatile';
import { listFontDirectories } from '../style/assets';
import { BUNDLED_RIVER_MAX_ZOOM, createGroundLayers } from '../style/ground-layers';
import { createOverlayLayers } from '../style/overlay-layers';
import type { BaseMap } from './base-map';
import { clipGeography } from './clip-geography';
import { computeContours } from './contours';
import { computeHillshade } from './hillshade';
import { selectMapPoints } from './map-points';
import { compileLayers, type DrawLayers, type Scene } from './styled-map';
import { readTerrainGrid, type TerrainGrid } from './terrain-grid';
import { createViewport } from './viewport';
import { selectWalkLines } from './walk-lines';

const PNG_FORMAT = 'png8:m=h:t=0';

const INPUT_PLUGINS = ['geojson.input', 'postgis+pgraster.input'];

/** The image includes the margin of `grid`. */
function createHillshadeImage(
  grid: TerrainGrid,
  { viewport, scale }: Scene,
): Promise<mapnik.Image> {
  const image = new mapnik.Image(grid.size, grid.size, { premultiplied: true });
  computeHillshade(grid, viewport).copy(image.buffer());
  const size = grid.size * grid.cellSizePx * scale;
  const options = { scaling_method: mapnik.imageScaling.bilinear };
  return promisify(image.resize.bind(image))(size, size, options);
}

/** Shades only what `image` already contains, which is the land. */
async function drawHillshade(image: mapnik.Image, hillshade: mapnik.Image): Promise<void> {
  const offset = (image.width() - hillshade.width()) / 2;
  const options = { comp_op: mapnik.compositeOp.src_atop, dx: offset, dy: offset };
  await promisify(image.composite.bind(image))(hillshade, options);
}

/** The renderer takes one request at a time, of a square range whose side is a power of two. */
export function createRenderer(database: Database, baseMap: BaseMap): RenderTiles {
  for (const plugin of INPUT_PLUGINS) {
    mapnik.registerDatasource(path.join(mapnik.settings.paths.input_plugins, plugin));
  }
  for (const directory of listFontDirectories()) mapnik.registerFonts(directory);
  const sampler = createElevationSampler(database);
  const stylesByZoom: Record<number, { drawGround: DrawLayers; drawOverlay: DrawLayers }> = {};

  return async ({ range, scale }) => {
    const { drawGround, drawOverlay } = (stylesByZoom[range.z] ??= {
      drawGround: compileLayers(createGroundLayers(range.z)),
      drawOverlay: compileLayers(createOverlayLayers(range.z)),
    });
    const viewport = createViewport(range);
    const features: Scene['features'] = {
      land: clipGeography(baseMap, 'land', viewport),
      countries: clipGeography(baseMap, 'countries', viewport),
      lakes: clipGeography(baseMap, 'lakes', viewport),
      rivers: range.z <= BUNDLED_RIVER_MAX_ZOOM ? clipGeography(baseMap, 'rivers', viewport) : [],
      contours: [],
      points: [],
      walks: [],
    };
    const scene = { viewport, scale, features };

    const image = new mapnik.Image(viewport.sizePx * scale, viewport.sizePx * scale);
    async function drawTerrain(): Promise<void> {
      const grid = await readTerrainGrid(sampler, viewport);
      // These run in the thread pool while this thread computes the contours.
      const nativeTasks = Promise.all([
        grid && createHillshadeImage(grid, scene),
        drawGround(image, scene),
      ]);
      if (grid) features.contours = computeContours(grid, viewport);
      const [hillshade] = await nativeTasks;
      // A render expects premultiplied pixels, and leaves them demultiplied.
      image.premultiplySync();
      if (hillshade) await drawHillshade(image, hillshade);
    }
    const terrainTask = drawTerrain();
    [features.points, features.walks] = await Promise.all([
      selectMapPoints(database, baseMap, viewport),
      selectWalkLines(database, viewport),
      terrainTask,
      // After a failed query, the next request must not find the ground's map still rendering.
    ]).finally(() => terrainTask);
    await drawOverlay(image, scene);

    // `encodeSync` would encode the whole image, not the view.
    const size = TILE_SIZE_PX * scale;
    return Promise.all(
      listTiles(range).map(({ x, y }) => {
        const view = image.view((x - range.minX) * size, (y - range.minY) * size, size, size);
        return promisify(view.encode.bind(view))(PNG_FORMAT);
      }),
    );
  };
}
