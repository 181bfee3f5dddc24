import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import type { Place } from '@vadrouille/domain/places/place';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PointPicker } from '@/components/map/PointPicker';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { CATEGORY_ICONS } from '@/theme/categories';
import { radii, spacing } from '@/theme/metrics';

import { EditSheet } from './EditSheet';

interface PlaceEditSheetProps {
  place: Place | Submission;
  onClose: () => void;
}

export function PlaceEditSheet({ place, onClose }: PlaceEditSheetProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  // `description` is the only text, or the French one of a place that has two.
  const englishText =
    ('descriptionFr' in place && place.descriptionFr && place.descriptionEn) || '';
  return (
    <EditSheet
      targetType="place"
      targetId={place.id}
      initialValues={{
        name: place.name,
        category: place.category,
        lat: place.lat,
        lon: place.lon,
        description: place.description ?? '',
        descriptionEn: englishText,
      }}
      onClose={onClose}
      renderFields={({ values, errors, changeValues }) => (
        <>
          <TextField
            label={t('fields.name')}
            value={values.name}
            error={errors.name}
            onChangeText={(name) => changeValues({ name })}
          />
          <Text variant="label">{t('fields.category')}</Text>
          <View role="radiogroup" aria-label={t('fields.category')} style={styles.chips}>
            {PLACE_CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                icon={CATEGORY_ICONS[category]}
                label={t(`common:category.${category}`)}
                selected={category === values.category}
                onPress={() => changeValues({ category })}
              />
            ))}
          </View>
          <Text variant="label">{t('fields.position')}</Text>
          <PointPicker
            label={t('fields.position')}
            value={{ lat: values.lat, lon: values.lon }}
            pinIcon={CATEGORY_ICONS[values.category]}
            onChange={changeValues}
            style={styles.map}
          />
          {errors.lat !== undefined && <Banner tone="danger" message={errors.lat} />}
          <TextField
            multiline
            label={t(englishText ? 'fields.descriptionFr' : 'fields.description')}
            value={values.description}
            error={errors.description}
            onChangeText={(description) => changeValues({ description })}
          />
          {englishText !== '' && (
            <TextField
              multiline
              label={t('fields.descriptionEn')}
              value={values.descriptionEn}
              error={errors.descriptionEn}
              onChangeText={(descriptionEn) => changeValues({ descriptionEn })}
            />
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  map: { height: 240, borderRadius: radii.lg },
});
