import { COMMUNITY_ENDPOINTS } from '@vadrouille/domain/api/community';
import type { NewPlace } from '@vadrouille/domain/community/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { AuthorLink } from '@/features/explorers/AuthorLink';
import { PlaceCard } from '@/features/places/PlaceCard';
import { useFormatters } from '@/i18n/useFormatters';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useRefetchOnFocus } from '@/services/useRefetchOnFocus';
import { spacing } from '@/theme/metrics';

export function NewPlacesSegment({ submitAction }: { submitAction: Action }): ReactElement {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  const query = usePagedQuery(COMMUNITY_ENDPOINTS.listNewPlaces);
  useRefetchOnFocus(query.refetch);

  function renderPlace(place: NewPlace): ReactElement {
    const name = place.author?.displayName;
    const date = formatDate(place.publishedAt);
    return (
      <View style={styles.item}>
        <AuthorLink author={place.author}>
          <Text variant="caption" color={name ? 'accentText' : 'textSecondary'}>
            {name ? t('places.sharedBy', { name, date }) : t('places.sharedOn', { date })}
          </Text>
        </AuthorLink>
        <PlaceCard place={place} />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderPlace}
      emptyState={
        <EmptyState
          icon="add-location-alt"
          title={t('places.emptyTitle')}
          message={t('places.emptyMessage')}
          action={submitAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.xs } });
