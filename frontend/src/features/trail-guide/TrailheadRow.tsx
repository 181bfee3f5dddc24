import type { TrailAmenities } from '@vadrouille/domain/trails/trail-amenities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { useTrailheadText } from './useTrailheadText';

interface TrailheadRowProps {
  parking: TrailAmenities['parking'] | undefined;
  onDrive: () => void;
}

export function TrailheadRow({ parking, onDrive }: TrailheadRowProps): ReactElement {
  const { t } = useTranslation('trails');
  const trailheadText = useTrailheadText({ parking });
  return (
    <ListRow
      icon="directions-car"
      label={t('start.drive')}
      description={trailheadText}
      onPress={onDrive}
    />
  );
}
