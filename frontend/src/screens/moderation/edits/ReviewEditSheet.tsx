import type { Review } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

import { EditSheet } from './EditSheet';

interface ReviewEditSheetProps {
  targetType: 'review' | 'reply';
  content: Pick<Review, 'id' | 'text'>;
  onClose: () => void;
}

export function ReviewEditSheet({
  targetType,
  content,
  onClose,
}: ReviewEditSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <EditSheet
      targetType={targetType}
      targetId={content.id}
      initialValues={{ text: content.text }}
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
