import type { ModeratedDanger } from '@vadrouille/domain/dangers/moderated-danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionList } from '@/components/ui/OptionList';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { DangerPicker } from '@/features/dangers/DangerPicker';
import { useDangerTypeOptions } from '@/features/dangers/dangerText';
import { useTrailQuery } from '@/features/trails/trailQueries';

import { EditSheet } from './EditSheet';

interface DangerEditSheetProps {
  danger: ModeratedDanger;
  onClose: () => void;
}

export function DangerEditSheet({ danger, onClose }: DangerEditSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const typeOptions = useDangerTypeOptions();
  const { id, place, type, note, lat, lon } = danger;
  const trail = useTrailQuery(place.id, { isEnabled: place.category === 'trail' }).data;
  return (
    <EditSheet
      targetType="danger"
      targetId={id}
      initialValues={{ type, note, lat, lon, removesPhoto: false as boolean }}
      onClose={onClose}
      renderFields={({ values, errors, changeValues }) => (
        <>
          <OptionList
            title={t('fields.dangerType')}
            options={typeOptions}
            value={values.type}
            onSelect={(value) => changeValues({ type: value })}
          />
          <DangerPicker place={danger} trail={trail} value={values} onChange={changeValues} />
          {errors.lat !== undefined && <Text color="danger">{errors.lat}</Text>}
          <TextField
            multiline
            label={t('fields.text')}
            value={values.note}
            error={errors.note}
            onChangeText={(text) => changeValues({ note: text })}
          />
          {danger.photo && (
            <Chip
              icon="hide-image"
              label={t('edit.removePhoto')}
              selected={values.removesPhoto}
              onPress={() => changeValues({ removesPhoto: !values.removesPhoto })}
            />
          )}
        </>
      )}
    />
  );
}
