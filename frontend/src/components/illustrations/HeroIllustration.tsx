import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { heroPalettes } from '@/theme/illustrationPalettes';

import { drawDayHero, drawNightHero } from './heroScene';
import { createSampler, type Scene } from './scene';
import { SceneCanvas } from './SceneCanvas';

type TimeOfDay = keyof typeof heroPalettes;

const HERO_SCENES: Record<TimeOfDay, Scene> = {
  morning: (context) => drawDayHero(context, 36),
  afternoon: (context) => drawDayHero(context, 24),
  evening: (context) => drawDayHero(context, 45),
  night: drawNightHero,
};

interface HeroIllustrationProps {
  timeOfDay: TimeOfDay;
  style?: StyleProp<ViewStyle>;
}

/** The mountains behind Explore's white greeting, lit for the time of day. It fills its parent. */
export const HeroIllustration = memo(function HeroIllustration({
  timeOfDay,
  style,
}: HeroIllustrationProps): ReactElement {
  const palette = heroPalettes[timeOfDay];
  const layers = HERO_SCENES[timeOfDay]({ ...createSampler('hero'), palette });
  return <SceneCanvas palette={palette} layers={layers} style={style} />;
});
