import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { scenePalettes } from '@/theme/illustrationPalettes';

import { drawBeach } from './categories/beach';
import { drawCastle } from './categories/castle';
import { drawCave } from './categories/cave';
import { drawLake } from './categories/lake';
import { drawMarket } from './categories/market';
import { drawMonument } from './categories/monument';
import { drawMuseum } from './categories/museum';
import { drawNaturalSite } from './categories/naturalSite';
import { drawPanorama } from './categories/panorama';
import { drawTrail } from './categories/trail';
import { drawViewpoint } from './categories/viewpoint';
import { drawVillage } from './categories/village';
import { drawWaterfall } from './categories/waterfall';
import { createSampler, mirrorLayers, type Scene } from './scene';
import { SceneCanvas } from './SceneCanvas';

const CATEGORY_SCENES: Record<PlaceCategory, Scene> = {
  beach: drawBeach,
  waterfall: drawWaterfall,
  castle: drawCastle,
  museum: drawMuseum,
  trail: drawTrail,
  village: drawVillage,
  cave: drawCave,
  lake: drawLake,
  panorama: drawPanorama,
  viewpoint: drawViewpoint,
  market: drawMarket,
  monument: drawMonument,
  natural_site: drawNaturalSite,
};

interface CategoryIllustrationProps {
  category: PlaceCategory;
  /** The place id. It selects the palette, layout and silhouettes. */
  seed: string;
  style?: StyleProp<ViewStyle>;
}

/** The landscape shown for a place with no photo. It fills its parent. */
export const CategoryIllustration = memo(function CategoryIllustration({
  category,
  seed,
  style,
}: CategoryIllustrationProps): ReactElement {
  const sampler = createSampler(seed);
  const palette = sampler.sampleItem(Object.values(scenePalettes));
  const layers = CATEGORY_SCENES[category]({ ...sampler, palette });
  return (
    <SceneCanvas
      palette={palette}
      layers={sampler.sampleBoolean() ? mirrorLayers(layers) : layers}
      style={style}
    />
  );
});
