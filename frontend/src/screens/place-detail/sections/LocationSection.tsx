import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCommune } from '@/features/places/placeLocality';
import { copyText } from '@/services/share/copyText';
import { showToast } from '@/services/toasts';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { PlaceMapPreview } from '../PlaceMapPreview';

/** Decimals of a degree: 5 is about 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;
const AREA_FIELDS = ['commune', 'department', 'region'] as const;

interface LocationSectionProps {
  place: PlaceSummary & { region?: string | null };
}

export function LocationSection({ place }: LocationSectionProps): ReactElement {
  const { t } = useTranslation('placeDetail');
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

  return (
    <Section title={t('location.title')}>
      {/* The Trail section has the map of a hike. */}
      {!place.trail && <PlaceMapPreview place={place} />}
      <ListGroup>
        {AREA_FIELDS.filter((field) => place[field]).map((field) => (
          <View key={field} style={styles.row}>
            <Text variant="caption" color="textSecondary">
              {t(`location.${field}`)}
            </Text>
            <Text variant="label" align="right" selectable style={styles.value}>
              {field === 'commune' ? formatCommune(place) : place[field]}
            </Text>
          </View>
        ))}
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
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  value: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.sm },
  copyButton: { marginRight: -spacing.md },
});
