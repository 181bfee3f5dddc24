import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import type { MapHandle } from './mapTypes';

export function ZoomButtons({ mapRef }: { mapRef: RefObject<MapHandle | null> }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      <IconButton
        variant="surface"
        isRepeatable
        icon="add"
        label={t('zoomIn')}
        onPress={() => mapRef.current?.changeZoom(1)}
      />
      <IconButton
        variant="surface"
        isRepeatable
        icon="remove"
        label={t('zoomOut')}
        onPress={() => mapRef.current?.changeZoom(-1)}
      />
    </>
  );
}
