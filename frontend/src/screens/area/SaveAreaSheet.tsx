import {
  type AreaGuide,
  listEssentials,
  listHighlights,
} from '@vadrouille/domain/areas/area-guide';
import { listAreaSectors } from '@vadrouille/domain/areas/area-sectors';
import { containsBoundingBox } from '@vadrouille/domain/geo/contains-bounding-box';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { MAX_REGION_BYTES, REGION_NAME_MAX_LENGTH } from '@vadrouille/domain/offline/limits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { roundBoundingBox } from '@/features/offline-maps/regionNavigation';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import { useAreaPreview } from '@/screens/offline-maps/useAreaPreview';
import { saveRegion } from '@/services/regions/regionActions';
import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';

/** The places that describe a sector. */
const NAMED_PLACE_COUNT = 3;

interface NamedBox {
  name: string;
  bbox: BoundingBox;
}

interface SectorListProps {
  guide: AreaGuide;
  onSelect: (sector: NamedBox) => void;
}

function SectorList({ guide, onSelect }: SectorListProps): ReactElement {
  const { t } = useTranslation('area');
  const regions = useRegions();
  const downloads = useRegionDownloads();
  const places = [...new Set([...listHighlights(guide), ...listEssentials(guide)])];
  return (
    <ListGroup>
      {listAreaSectors(places).map((sector) => {
        const [center] = sector.places;
        const name = t('offline.sector', { name: center.commune ?? center.name });
        const bbox = roundBoundingBox(sector.bbox);
        const containsSector = (region: { bbox: BoundingBox }): boolean =>
          containsBoundingBox(region.bbox, bbox);
        const status = regions.some(containsSector)
          ? t('offline.sectorSaved')
          : downloads.some(containsSector)
            ? t('offline.sectorDownloading')
            : undefined;
        const placeNames = sector.places.slice(0, NAMED_PLACE_COUNT).map((place) => place.name);
        return (
          <ListRow
            key={center.id}
            label={name}
            value={status}
            description={placeNames.join(' · ')}
            onPress={status ? undefined : (): void => onSelect({ name, bbox })}
          />
        );
      })}
    </ListGroup>
  );
}

interface SaveAreaSheetProps {
  guide: AreaGuide;
  wholeArea: NamedBox;
  onClose: () => void;
}

/** Shows the size before a download. An area over the size limit is saved by sectors. */
export function SaveAreaSheet({ guide, wholeArea, onClose }: SaveAreaSheetProps): ReactElement {
  const { t } = useTranslation(['area', 'offlineMaps']);
  const { formatSize } = useRegionText();
  const [sector, setSector] = useState<NamedBox>();
  const { name, bbox } = sector ?? wholeArea;
  const { estimate, problem, isTooLarge } = useAreaPreview(bbox);

  function startDownload(): void {
    saveRegion({ name: name.slice(0, REGION_NAME_MAX_LENGTH), bbox });
    if (sector) setSector(undefined);
    else onClose();
  }

  function openAreaFrame(): void {
    onClose();
    router.push({ pathname: '/offline-maps/new', params: { bbox: wholeArea.bbox.join() } });
  }

  const sheetProps = { visible: true, title: t('offline.action'), onClose };
  if (isTooLarge) {
    const footer = (
      <Button
        variant="secondary"
        icon="crop"
        label={t('offline.drawSector')}
        onPress={openAreaFrame}
      />
    );
    return (
      <Sheet {...sheetProps} footer={footer}>
        <Text color="textSecondary">
          {t('offline.tooLarge', { maxSize: formatSize(MAX_REGION_BYTES) })}
        </Text>
        <SectorList guide={guide} onSelect={setSector} />
      </Sheet>
    );
  }

  const size =
    estimate && t('offlineMaps:new.approximateSize', { size: formatSize(estimate.sizeBytes) });
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            icon="download"
            label={t('offlineMaps:new.download')}
            disabled={!estimate || problem !== undefined}
            onPress={startDownload}
          />
          {sector && (
            <Button
              variant="text"
              label={t('offline.otherSector')}
              onPress={() => setSector(undefined)}
            />
          )}
        </>
      }
    >
      <Text variant="bodyStrong" aria-live="polite">
        {name} · {size ?? t(problem ? 'offlineMaps:new.noEstimate' : 'offlineMaps:new.estimating')}
      </Text>
      <Text color="textSecondary">{t('offline.includes')}</Text>
      {problem && <Banner tone="warning" {...problem} />}
    </Sheet>
  );
}
