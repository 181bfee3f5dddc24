import type { Review } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

import { EditSheet } from './EditSheet';

interface ReviewEditSheetProps {
  review: Review;
  onClose: () => void;
}

export function ReviewEditSheet({ review, onClose }: ReviewEditSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <EditSheet
      targetType="review"
      targetId={review.id}
      initialValues={{ text: review.text }}
      onClose={onClose}
      renderFields={({ values, errors, changeValues }) => (
        <TextField
          multiline
          label={t('fields.text')}
          value={values.text}
          error={errors.text}
          onChangeText={(text) => changeValues({ text })}
        />
      )}
    />
  );
}
