import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { useTheme } from '@/theme/useTheme';

import { useWalkQuery } from './useWalkQuery';

export function WaypointMarkers({ walkId }: { walkId: string }): ReactElement {
  return <></>;
}
