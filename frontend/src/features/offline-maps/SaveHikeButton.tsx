import {
  type BoundingBox,
  isInBoundingBox,
  offsetCoordinates,
} from '@vadrouille/domain/geo/coordinates';
import { REGION_NAME_MAX_LENGTH } from '@vadrouille/domain/offline/limits';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { saveRegion } from '@/services/regions/regionActions';
import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';
import { showToast } from '@/services/toasts';

import { DownloadStatus } from './DownloadStatus';
import { roundBoundingBox } from './regionNavigation';
import { useRegionText } from './useRegionText';

/** Saved around the track, for a detour or a wrong turn. */
const TRACK_MARGIN_M = 1000;

interface SaveHikeButtonProps {
  place: PlaceSummary;
  trail: Trail;
}

export function SaveHikeButton({ place, trail }: SaveHikeButtonProps): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const { describeRegionError } = useRegionText();
  const [minLon, minLat, maxLon, maxLat] = useMemo(() => computeTrackBounds(trail.track), [trail]);
  // An archive holds a hike only if it contains the place's own position.
  const southWest = { lon: Math.min(minLon, place.lon), lat: Math.min(minLat, place.lat) };
  const northEast = { lon: Math.max(maxLon, place.lon), lat: Math.max(maxLat, place.lat) };
  const containsHike = ({ bbox }: { bbox: BoundingBox }): boolean =>
    isInBoundingBox(southWest, bbox) && isInBoundingBox(northEast, bbox);
  const isSaved = useRegions().some(containsHike);
  const download = useRegionDownloads().find(containsHike);
  const manageAction = { label: t('manage'), onPress: (): void => router.push('/offline-maps') };

  function saveHike(): void {
    const min = offsetCoordinates(southWest, -TRACK_MARGIN_M, -TRACK_MARGIN_M);
    const max = offsetCoordinates(northEast, TRACK_MARGIN_M, TRACK_MARGIN_M);
    const result = saveRegion({
      name: place.name.slice(0, REGION_NAME_MAX_LENGTH),
      bbox: roundBoundingBox([min.lon, min.lat, max.lon, max.lat]),
    });
    if (result === 'queued') return;
    const message = result === 'region_too_large' ? t('hike.tooLong') : describeRegionError(result);
    showToast({ tone: 'error', message, action: manageAction });
  }

  if (isSaved) {
    return (
      <Banner tone="success" icon="offline-pin" message={t('hike.saved')} action={manageAction} />
    );
  }
  if (download) {
    return (
      <Card>
        <Text variant="bodyStrong">{t('hike.title')}</Text>
        <DownloadStatus download={download} />
      </Card>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="download-for-offline"
      label={t('hike.save')}
      onPress={saveHike}
    />
  );
}
