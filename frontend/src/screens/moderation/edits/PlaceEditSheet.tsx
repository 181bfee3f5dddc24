import { placeAccessSchema } from '@vadrouille/domain/places/access';
import type { Place } from '@vadrouille/domain/places/place';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PointPicker } from '@/components/map/PointPicker';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { CategoryField } from '@/features/submissions/CategoryField';
import { CATEGORY_COLORS, CATEGORY_ICONS } from '@/theme/categories';
import { radii } from '@/theme/metrics';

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
        access: ('access' in place && place.access) || 'unknown',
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
          <CategoryField
            value={values.category}
            onChange={(category) => changeValues({ category })}
          />
          <Field label={t('fields.access')}>
            <ChipPicker
              label={t('fields.access')}
              options={placeAccessSchema.options.map((value) => ({
                value,
                label: t(`access.${value}`),
              }))}
              value={values.access}
              onSelect={(access) => changeValues({ access })}
            />
          </Field>
          <Field label={t('fields.position')} error={errors.lat}>
            <PointPicker
              label={t('fields.position')}
              value={{ lat: values.lat, lon: values.lon }}
              pinIcon={CATEGORY_ICONS[values.category]}
              pinColor={CATEGORY_COLORS.light[values.category].foreground}
              onChange={changeValues}
              style={styles.map}
            />
          </Field>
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
  map: { height: 240, borderRadius: radii.lg },
});
