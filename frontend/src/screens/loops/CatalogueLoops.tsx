import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { useFormatters } from '@/i18n/useFormatters';
import { useApiQuery } from '@/services/api/useApiQuery';

import type { LoopTarget } from './loopTarget';

const RADIUS_KM = 2;
const MAX_HIKE_COUNT = 2;

function HikeRow({ id, name, trail, distanceKm }: PlaceSummary): ReactElement {
  const { t } = useTranslation('walkPlanning');
  const distance = useFormatters().formatDistance(distanceKm ?? 0);
  return (
    <ListRow
      icon="hiking"
      label={name}
      description={`${useTrailSummaryText(trail)}\n${t('loops.startsAway', { distance })}`}
      onPress={() => router.push({ pathname: '/place/[id]', params: { id } })}
    />
  );
}

interface CatalogueLoopsProps {
  start: Coordinates;
  target: LoopTarget;
}

/** Of the catalogue's loops that start nearby, lists those nearest to `target`. */
export function CatalogueLoops({ start, target }: CatalogueLoopsProps): ReactElement | null {
  const { t } = useTranslation('walkPlanning');
  const { data } = useApiQuery(PLACE_ENDPOINTS.searchPlaces, {
    query: {
      category: 'trail',
      shape: 'loop',
      near: formatPointQuery(start),
      radiusKm: RADIUS_KM,
      sort: 'distance',
    },
  });
  const computeError = ({ trail }: PlaceSummary): number =>
    Math.abs((trail?.[target.kind] ?? 0) - target.value);
  const hikes = [...(data?.items ?? [])]
    .sort((left, right) => computeError(left) - computeError(right))
    .slice(0, MAX_HIKE_COUNT);
  if (hikes.length === 0) return null;
  return (
    <Section title={t('loops.catalogue')}>
      <ListGroup>
        {hikes.map((hike) => (
          <HikeRow key={hike.id} {...hike} />
        ))}
      </ListGroup>
    </Section>
  );
}
