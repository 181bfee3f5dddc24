import { AREA_ENDPOINTS } from '@vadrouille/domain/api/areas';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { PressableScale } from '@/components/ui/PressableScale';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AreaChips } from '@/features/areas/AreaChips';
import { openArea } from '@/features/areas/areaNavigation';
import { formatCommune } from '@/features/places/placeLocality';
import { useApiQuery } from '@/services/api/useApiQuery';
import { copyText } from '@/services/share/copyText';
import { showToast } from '@/services/toasts';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { PlaceMapPreview } from '../PlaceMapPreview';

/** Decimals of a degree: 5 is about 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;
const AREA_FIELDS = ['commune', 'department', 'region'] as const;
const AREA_KINDS_BY_FIELD = { commune: 'town', department: 'department', region: 'region' };

interface LocationSectionProps {
  place: PlaceSummary & { region?: string | null };
}

export function LocationSection({ place }: LocationSectionProps): ReactElement {
  const { t } = useTranslation(['placeDetail', 'area']);
  const { data } = useApiQuery(AREA_ENDPOINTS.listPlaceAreas, { params: { id: place.id } });
  const areas = data?.items ?? [];
  const touristAreas = areas.filter(
    ({ kind }) => !Object.values(AREA_KINDS_BY_FIELD).includes(kind),
  );
  // Map apps and GPS units expect latitude first and a decimal point, in every language.
  const coordinatesText = [place.lat, place.lon]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(', ');

  function copyCoordinates(): void {
    copyText(coordinatesText).then(
      () => showToast({ message: t('location.copied') }),
      () => showToast({ tone: 'error', message: t('location.copyFailed') }),
    );
  }

  function renderAreaRow(field: (typeof AREA_FIELDS)[number]): ReactElement {
    const area = areas.find(({ kind }) => kind === AREA_KINDS_BY_FIELD[field]);
    const content = (
      <>
        <Text variant="caption" color="textSecondary">
          {t(`location.${field}`)}
        </Text>
        <Text variant="label" align="right" selectable={!area} style={styles.value}>
          {field === 'commune' ? formatCommune(place) : place[field]}
        </Text>
      </>
    );
    return area ? (
      <PressableScale key={field} role="link" style={styles.row} onPress={() => openArea(area)}>
        {content}
        <Icon name="chevron-right" color="accentText" />
      </PressableScale>
    ) : (
      <View key={field} style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <Section title={t('location.title')}>
      {/* The Trail section has the map of a hike. */}
      {!place.trail && <PlaceMapPreview place={place} />}
      <ListGroup>
        {AREA_FIELDS.filter((field) => place[field]).map(renderAreaRow)}
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary">
            {t('location.coordinates')}
          </Text>
          <Text variant="label" align="right" selectable style={styles.value}>
            {coordinatesText}
          </Text>
          <IconButton
            icon="content-copy"
            label={t('location.copy')}
            color="accentText"
            style={styles.copyButton}
            onPress={copyCoordinates}
          />
        </View>
      </ListGroup>
      {touristAreas.length > 0 && (
        <AreaChips label={t('area:containingTitle')} areas={touristAreas} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  value: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.sm },
  copyButton: { marginRight: -spacing.md },
});
