import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { photoScrim } from '@/theme/gradients';
import { spacing } from '@/theme/metrics';

import { HERO_HEIGHT, TOP_BAR_HEIGHT } from './layout';

/** Characters above which the name is set in a smaller size. */
const LONG_NAME_LENGTH = 36;

interface HeroFrameProps {
  title: string;
  facts: readonly string[];
  badge?: ReactNode;
  /** The picture, which fills the frame. */
  children: ReactNode;
}

export function HeroFrame({ title, facts, badge, children }: HeroFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { minHeight: HERO_HEIGHT + insets.top, paddingTop: insets.top }]}>
      {children}
      <View style={styles.caption}>
        <LinearGradient {...photoScrim} style={styles.scrim} />
        {badge}
        <Heading
          level={1}
          variant={title.length > LONG_NAME_LENGTH ? 'title' : 'display'}
          color="onScrim"
        >
          {title}
        </Heading>
        {facts.length > 0 && (
          <Text variant="label" color="onScrim">
            {facts.join('\u00A0· ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden' },
  caption: {
    gap: spacing.xs,
    padding: spacing.lg,
    marginTop: TOP_BAR_HEIGHT + spacing.xxl,
    pointerEvents: 'box-none',
  },
  // Sized from the caption, so that every line of a long name is over the dark part.
  scrim: {
    position: 'absolute',
    top: '-110%',
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
