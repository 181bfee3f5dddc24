import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { updateFilters } from '@/features/filters/filtersStore';
import { radii, spacing } from '@/theme/metrics';

import { ExploreTile, TILE_HEIGHT } from './ExploreTile';
import { RegionCards } from './RegionCards';
import { useIdeas } from './useIdeas';

/** Points at 100% text size, which fit a label on two lines. */
const TILE_WIDTH = 136;
const SKELETON_COUNT = 5;

interface IdeaCardsProps {
  /** Null while the position is being read. */
  coordinates: Coordinates | null;
}

/** Ideas for here and now. Where none has a result, as abroad, the regions replace them. */
export const IdeaCards = memo(function IdeaCards({ coordinates }: IdeaCardsProps): ReactElement {
  const { t } = useTranslation('explore');
  const width = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const ideas = useIdeas(coordinates);
  if (ideas?.length === 0) return <RegionCards />;
  if (!ideas) {
    return (
      <View style={styles.skeletons}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <Skeleton key={index} width={width} height={TILE_HEIGHT} radius={radii.lg} />
        ))}
      </View>
    );
  }
  return (
    <HorizontalRow label={t('ideas.title')}>
      {ideas.map(({ id, category, filters }) => (
        <ExploreTile
          key={id}
          label={t(`ideas.${id}`)}
          width={width}
          onPress={() => updateFilters(filters)}
        >
          <CategoryIllustration
            category={category}
            placeName=""
            seed={id}
            style={StyleSheet.absoluteFill}
          />
        </ExploreTile>
      ))}
    </HorizontalRow>
  );
});

const styles = StyleSheet.create({
  skeletons: { flexDirection: 'row', gap: spacing.sm, overflow: 'hidden', paddingLeft: spacing.lg },
});
