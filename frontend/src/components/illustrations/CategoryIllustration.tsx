import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IllustrationPalette } from '@/theme/illustrationPalettes';

import { createSampler, mirrorLayers } from './scene';
import { SceneCanvas } from './SceneCanvas';
import { selectPalette } from './selectPalettes';
import { selectScene } from './selectScene';

interface CategoryIllustrationProps {
  category: PlaceCategory;
  /** Selects the subject within a broad category, such as a lighthouse for a monument. */
  placeName: string;
  /** The place id. It selects the palette, layout and silhouettes. */
  seed: string;
  elevationM?: number;
  /** Replaces the palette of `seed`. */
  palette?: IllustrationPalette;
  style?: StyleProp<ViewStyle>;
}

/** The landscape shown for a place with no photo. It fills its parent. */
export const CategoryIllustration = memo(function CategoryIllustration({
  category,
  placeName,
  seed,
  elevationM,
  palette = selectPalette(seed),
  style,
}: CategoryIllustrationProps): ReactElement {
  const sampler = createSampler(seed);
  const layers = selectScene(category, placeName)({ ...sampler, palette, elevationM });
  return (
    <SceneCanvas
      palette={palette}
      layers={sampler.sampleBoolean() ? mirrorLayers(layers) : layers}
      style={style}
    />
  );
});
