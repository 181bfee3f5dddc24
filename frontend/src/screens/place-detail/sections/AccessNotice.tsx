import type { Place, PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { getAccessRestriction } from '@/features/places/accessRestriction';
import { spacing } from '@/theme/metrics';

import { RelatedPlaceRow } from './RelatedPlaceRow';

interface AccessNoticeProps {
  place: PlaceSummary & Pick<Place, 'alternative' | 'site'>;
}

/** States a restriction of access, and links to the alternative and to the enclosing site. */
export function AccessNotice({ place }: AccessNoticeProps): ReactElement | null {
  const { t } = useTranslation(['placeDetail', 'places']);
  const restriction = getAccessRestriction(place);
  const { site } = place;
  const alternative = restriction && place.alternative;
  if (!restriction && !site) return null;
  return (
    <View style={styles.notice}>
      {restriction && (
        <Banner
          tone={restriction.tone}
          icon={restriction.icon}
          title={t(`places:access.${restriction.access}`)}
          message={t(`access.${restriction.access}`)}
        />
      )}
      {(alternative ?? site) && (
        <ListGroup>
          {alternative && <RelatedPlaceRow place={alternative} description={t('alternative')} />}
          {site && <RelatedPlaceRow place={site} description={t('parts.site')} />}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm } });
