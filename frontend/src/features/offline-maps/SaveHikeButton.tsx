import { skipToken, useQuery } from '@tanstack/react-query';
import { containsBoundingBox } from '@vadrouille/domain/geo/contains-bounding-box';
import { type BoundingBox, computeBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import { getPlaceEntryPath } from '@vadrouille/domain/offline/archive-format';
import { REGION_NAME_MAX_LENGTH } from '@vadrouille/domain/offline/limits';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { snapToTiles } from '@vadrouille/domain/tiles/tile';
import { getTrackSegments, type Trail } from '@vadrouille/domain/trails/trail';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { queueDownload, saveRegion } from '@/services/regions/regionActions';
import { hasRegionFile } from '@/services/regions/regionFiles';
import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';
import { showToast } from '@/services/toasts';
import { findWalk } from '@/services/walks/walksStore';

import { DownloadStatus } from './DownloadStatus';
import { roundBoundingBox } from './regionNavigation';
import { useRegionText } from './useRegionText';

/** Saved around the track, for a detour or a wrong turn. */
const TRACK_MARGIN_M = 1000;
/** The server keeps an archive's box, so that of a private walk follows a grid of about 1.7 km. */
const PRIVATE_GRID_ZOOM = 14;

interface SaveHikeButtonProps {
  place: PlaceSummary;
  trail: Trail;
}

export function SaveHikeButton({ place, trail }: SaveHikeButtonProps): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const { describeRegionError } = useRegionText();
  const hikeBbox = useMemo(
    () => computeBoundingBox([...getTrackSegments(trail.track).flat(), [place.lon, place.lat]]),
    [trail, place.lon, place.lat],
  );
  const isPrivate = findWalk(place.id) !== undefined;
  const containsHike = ({ bbox }: { bbox: BoundingBox }): boolean =>
    containsBoundingBox(bbox, hikeBbox);
  const region = useRegions().find(containsHike);
  // A region that was saved before the hike was published contains only its map.
  const { data: hasPlace, isLoading } = useQuery({
    queryKey: ['regionHasPlace', region?.directory, place.id],
    queryFn:
      region && !isPrivate ? () => hasRegionFile(region, getPlaceEntryPath(place.id)) : skipToken,
  });
  const isSaved = isPrivate ? region !== undefined : hasPlace;
  const download = useRegionDownloads().find(containsHike);
  const manageAction = { label: t('manage'), onPress: (): void => router.push('/offline-maps') };

  function saveHike(): void {
    if (region) return queueDownload(region);
    const bbox = expandBoundingBox(hikeBbox, TRACK_MARGIN_M);
    const result = saveRegion({
      name: place.name.slice(0, REGION_NAME_MAX_LENGTH),
      bbox: roundBoundingBox(isPrivate ? snapToTiles(bbox, PRIVATE_GRID_ZOOM) : bbox),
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
      loading={isLoading}
      onPress={saveHike}
    />
  );
}
