import type { PlanBPlace } from '@vadrouille/domain/planning/plan-b';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { PlaceImage } from '@/features/places/PlaceImage';
import { usePlaceQuery } from '@/features/places/placeQueries';
import { useLocale } from '@/i18n/useLocale';
import { radii } from '@/theme/metrics';

import { PlanBFacts } from './PlanBRow';

const DESCRIPTION_LINE_COUNT = 6;

interface PlanBPreviewProps {
  place: PlanBPlace;
  onOpenPage: () => void;
}

export function PlanBPreview({ place, onOpenPage }: PlanBPreviewProps): ReactElement {
  const { t } = useTranslation('planning');
  const { data: details, isLoading } = usePlaceQuery(place.id);
  const localDescription = useLocale() === 'fr' ? details?.descriptionFr : details?.descriptionEn;
  const description = localDescription ?? details?.description;
  return (
    <>
      <PlaceImage place={place} style={styles.image} />
      <PlanBFacts place={place} />
      {isLoading && <Skeleton height={64} radius={radii.md} />}
      {!!description && <Text numberOfLines={DESCRIPTION_LINE_COUNT}>{description}</Text>}
      <Button variant="text" label={t('planB.openPage')} onPress={onOpenPage} />
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: 140, borderRadius: radii.lg, overflow: 'hidden' },
});
