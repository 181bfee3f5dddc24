import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/theme/icons';

interface RemovableChipProps {
  icon: IconName;
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ icon, label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <Chip
      icon={icon}
      label={label}
      trailingIcon="close"
      aria-label={t('remove', { label })}
      onPress={onRemove}
    />
  );
}
