import type { TravelRegionId } from '@vadrouille/domain/places/travel-regions';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type IllustrationPalette, scenePalettes } from '@/theme/illustrationPalettes';

import { drawAlps } from './regions/alps';
import { drawAlsace } from './regions/alsace';
import { drawAuvergne } from './regions/auvergne';
import { drawBrittany } from './regions/brittany';
import { drawCorsica } from './regions/corsica';
import { drawDordogne } from './regions/dordogne';
import { drawJura } from './regions/jura';
import { drawLoireValley } from './regions/loireValley';
import { drawNormandy } from './regions/normandy';
import { drawProvence } from './regions/provence';
import { drawPyrenees } from './regions/pyrenees';
import { drawRiviera } from './regions/riviera';
import { createSampler, type Scene } from './scene';
import { SceneCanvas } from './SceneCanvas';

const REGION_SCENES: Record<TravelRegionId, { drawScene: Scene; palette: IllustrationPalette }> = {
  pyrenees: { drawScene: drawPyrenees, palette: scenePalettes.mist },
  alps: { drawScene: drawAlps, palette: scenePalettes.noon },
  brittany: { drawScene: drawBrittany, palette: scenePalettes.noon },
  provence: { drawScene: drawProvence, palette: scenePalettes.golden },
  dordogne: { drawScene: drawDordogne, palette: scenePalettes.mist },
  corsica: { drawScene: drawCorsica, palette: scenePalettes.noon },
  normandy: { drawScene: drawNormandy, palette: scenePalettes.dusk },
  loire_valley: { drawScene: drawLoireValley, palette: scenePalettes.mist },
  alsace: { drawScene: drawAlsace, palette: scenePalettes.autumn },
  auvergne: { drawScene: drawAuvergne, palette: scenePalettes.golden },
  jura: { drawScene: drawJura, palette: scenePalettes.autumn },
  riviera: { drawScene: drawRiviera, palette: scenePalettes.noon },
};

interface RegionIllustrationProps {
  regionId: TravelRegionId;
  style?: StyleProp<ViewStyle>;
}

/** The emblematic landscape of a travel region. It fills its parent. */
export const RegionIllustration = memo(function RegionIllustration({
  regionId,
  style,
}: RegionIllustrationProps): ReactElement {
  const { drawScene, palette } = REGION_SCENES[regionId];
  const layers = drawScene({ ...createSampler(regionId), palette });
  return <SceneCanvas palette={palette} layers={layers} style={style} />;
});
