import type { TrailAmenities } from '@vadrouille/domain/trails/trail-amenities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { useTrailheadText } from './useTrailheadText';

interface TrailheadRowProps {
  amenities: TrailAmenities | undefined;
  commune?: string | null;
  onDrive: () => void;
}

export function TrailheadRow({ amenities, commune, onDrive }: TrailheadRowProps): ReactElement {
  const { t } = useTranslation('trails');
  const trailheadText = useTrailheadText(amenities);
  return (
    <ListRow
      icon="directions-car"
      label={t('start.drive')}
      description={[commune, trailheadText].filter(Boolean).join(' · ') || undefined}
      onPress={onDrive}
    />
  );
}
