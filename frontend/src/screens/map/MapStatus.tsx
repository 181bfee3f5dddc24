import type { UseQueryResult } from '@tanstack/react-query';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { ClusterList } from '@vadrouille/domain/map/clusters';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { clearFilters } from '@/features/filters/filtersStore';
import { hasActiveFilters } from '@/features/filters/resolveSearch';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { useIsOnline } from '@/services/connectivity';
import type { Savable } from '@/services/offline/savedReplies';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, spacing } from '@/theme/metrics';

interface MapStatusProps {
  /** Has failed, or has no item. */
  clusters: UseQueryResult<Savable<ClusterList>>;
  onShowExtent: (extent: BoundingBox) => void;
}

/** Shows why the map has no places, and what to do next. */
export function MapStatus({ clusters, onShowExtent }: MapStatusProps): ReactElement {
  const { t } = useTranslation(['map', 'common', 'filters']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const search = useResolvedSearch();
  const { extent, isSaved } = clusters.data ?? {};

  function getBannerProps(): ComponentProps<typeof Banner> {
    if (clusters.isError && !isOnline) return { icon: 'cloud-off', message: t('status.offline') };
    if (clusters.isError) {
      return {
        tone: 'warning',
        message: t('status.failed'),
        action: { label: t('common:actions.retry'), onPress: () => void clusters.refetch() },
      };
    }
    const areaMessage = t(isSaved ? 'status.noneSavedInView' : 'status.noneInView');
    if (extent) {
      return {
        message: areaMessage,
        action: { label: t('status.showAll'), onPress: () => onShowExtent(extent) },
      };
    }
    if (!hasActiveFilters(search)) return { message: areaMessage };
    const savedMessage = search.day === null ? areaMessage : t('filters:day.noSavedMatch');
    return {
      message: isSaved ? savedMessage : t('status.noMatch'),
      action: { label: t('status.clearFilters'), onPress: clearFilters },
    };
  }

  return (
    <View style={styles.container}>
      <Banner {...getBannerProps()} style={styles.banner} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: { ...contentColumn, padding: spacing.md, paddingTop: 0 },
  banner: shadows.raised,
}));
