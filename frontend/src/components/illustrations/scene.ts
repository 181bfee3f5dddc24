import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';

import type { IllustrationPalette } from '@/theme/illustrationPalettes';

/**
 * Half the canvas width, in SVG user units. x = 0 is the centre: a square crop shows -60 to 60, so
 * a scene's subject stays inside that range, and wider crops reveal more landscape.
 */
export const CANVAS_HALF_WIDTH = 160;
/** Canvas height, in SVG user units. y = 0 is the top. */
export const CANVAS_HEIGHT = 120;

/** The props of one SVG path. Shapes of one colour share a path, to keep the node count low. */
export interface Layer {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  transform?: string;
}

export interface Sampler {
  sampleRange: (min: number, max: number) => number;
  sampleItem: <Item>(items: readonly Item[]) => Item;
  sampleBoolean: () => boolean;
}

export interface SceneContext extends Sampler {
  palette: IllustrationPalette;
  /** The altitude of the place, which selects the relief around the subject. */
  elevationM?: number;
}

/** Returns layers from back to front. `draw…` functions return layers, `trace…` ones path data. */
export type Scene = (context: SceneContext) => Layer[];

export interface Transform {
  x: number;
  y: number;
  scale?: number;
}

export function createSampler(seed: string): Sampler {
  const random = createSeededRandom(seed);
  return {
    // Quarter units are exact in binary, which keeps the numbers in path data short.
    sampleRange: (min: number, max: number): number =>
      Math.round((min + random() * (max - min)) * 4) / 4,
    sampleItem: <Item>(items: readonly Item[]): Item =>
      items[Math.floor(random() * items.length)] as Item,
    sampleBoolean: (): boolean => random() < 0.5,
  };
}

export function fillPath(d: string, fill: string, fillOpacity = 1): Layer {
  return { d, fill, fillOpacity };
}

export function strokePath(
  d: string,
  stroke: string,
  strokeWidth: number,
  strokeOpacity = 1,
): Layer {
  return { d, fill: 'none', stroke, strokeWidth, strokeOpacity };
}

function prependTransform(layers: Layer[], transform: string): Layer[] {
  return layers.map((layer) => ({
    ...layer,
    transform: layer.transform ? `${transform} ${layer.transform}` : transform,
  }));
}

export function transformLayers({ x, y, scale = 1 }: Transform, layers: Layer[]): Layer[] {
  return prependTransform(layers, `translate(${x} ${y}) scale(${scale})`);
}

export function mirrorLayers(layers: Layer[]): Layer[] {
  return prependTransform(layers, 'scale(-1 1)');
}
