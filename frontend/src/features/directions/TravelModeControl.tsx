import { TRAVEL_MODES, type TravelMode } from '@vadrouille/domain/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface TravelModeControlProps {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export function TravelModeControl({ value, onChange }: TravelModeControlProps): ReactElement {
  const { t } = useTranslation('directions');
  return (
    <SegmentedControl
      label={t('mode.label')}
      options={TRAVEL_MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
      value={value}
      onChange={(mode) => mode !== value && onChange(mode)}
    />
  );
}
