import path from 'node:path';
import { promisify } from 'node:util';

import mapnik from '@mapnik/mapnik';
import { TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import { listTiles } from '@vadrouille/domain/tiles/tile';

import type { Database } from '../../../infrastructure/database/database';
import { createElevationSampler } from '../../elevation/elevation-sampler';
import type { RenderTiles } from '../metatile';
import { listFontDirectories } from '../style/assets';
import { createGroundLayers } from '../style/ground-layers';
import { createOverlayLayers } from '../style/overlay-layers';
import { clipGeography } from './clip-geography';
import { computeContours } from './contours';
import { computeHillshade } from './hillshade';
import { selectMapPoints } from './map-points';
import { compileLayers, type DrawLayers, type Scene } from './styled-map';
import { MARGIN_CELL_COUNT, readTerrainGrid, type TerrainGrid } from './terrain-grid';
import { createViewport } from './viewport';

const PNG_FORMAT = 'png8:m=h:t=0';

const INPUT_PLUGINS = ['geojson.input', 'postgis+pgraster.input'];

/** Shades only what `image` already holds, which is the land. */
async function drawHillshade(
  image: mapnik.Image,
  grid: TerrainGrid,
  { viewport, scale }: Scene,
): Promise<void> {
  const cellSize = grid.cellSizePx * scale;
  const pixels = computeHillshade(grid, viewport);
  const shade = mapnik.Image.fromBufferSync(grid.size, grid.size, pixels, {
    premultiplied: true,
  }).resizeSync(grid.size * cellSize, grid.size * cellSize, {
    scaling_method: mapnik.imageScaling.bilinear,
  });
  const offset = -MARGIN_CELL_COUNT * cellSize;
  const options = { comp_op: mapnik.compositeOp.src_atop, dx: offset, dy: offset };
  await promisify(image.composite.bind(image))(shade, options);
}

/** The renderer takes one request at a time, of a square range whose side is a power of two. */
export function createRenderer(database: Database): RenderTiles {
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
    const grid = await readTerrainGrid(sampler, viewport);
    const features = {
      land: clipGeography('land', viewport),
      countries: clipGeography('countries', viewport),
      lakes: clipGeography('lakes', viewport),
      rivers: clipGeography('rivers', viewport),
      contours: grid ? computeContours(grid, viewport) : [],
      points: await selectMapPoints(database, viewport),
    };
    const scene = { viewport, scale, features };

    const image = new mapnik.Image(viewport.sizePx * scale, viewport.sizePx * scale);
    await drawGround(image, scene);
    // A render expects premultiplied pixels, and leaves them demultiplied.
    image.premultiplySync();
    if (grid) await drawHillshade(image, grid, scene);
    await drawOverlay(image, scene);

    const size = TILE_SIZE_PX * scale;
    return Promise.all(
      listTiles(range).map(({ x, y }) => {
        const view = image.view((x - range.minX) * size, (y - range.minY) * size, size, size);
        return promisify(view.encode.bind(view))(PNG_FORMAT);
      }),
    );
  };
}
