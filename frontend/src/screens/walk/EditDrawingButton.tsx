import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function EditDrawingButton({ walkId }: { walkId: string }): ReactElement {
  const { t } = useTranslation('walkPlanning');
  return (
    <Button
      variant="secondary"
      icon="gesture"
      label={t('draw.editTitle')}
      onPress={() => router.push({ pathname: '/draw-walk', params: { id: walkId } })}
    />
  );
}
