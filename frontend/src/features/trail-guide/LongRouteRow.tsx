import type { LongRoute } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { openPlace } from '@/features/places/placeNavigation';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

interface LongRouteRowProps {
  longRoute: LongRoute;
  /** A stage of `longRoute`, or the whole route. */
  placeId: string;
}

/** Names the long route of a hike, and opens its stages. */
export function LongRouteRow({ longRoute, placeId }: LongRouteRowProps): ReactElement {
  const { t } = useTranslation('trails');
  const { formatTrackDistance } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { name, stages, previous, next, placeId: routePlaceId } = longRoute;
  const currentStage = stages.find((stage) => stage.placeId === placeId);

  function openHike(hikeId: string): void {
    setIsOpen(false);
    if (hikeId !== placeId) openPlace(hikeId);
  }
  const describeStage = (stageNumber: string | null): string =>
    stageNumber === null ? t('stages.stage') : t('stages.numberedStage', { stageNumber });

  return (
    <>
      <ListRow
        icon="route"
        label={name}
        description={[
          currentStage && describeStage(currentStage.stageNumber),
          t('stages.list', { count: stages.length }),
        ]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {(previous || next) && (
        <ButtonRow style={styles.neighbors}>
          {previous && (
            <Button
              variant="text"
              icon="arrow-back"
              label={t('stages.previous')}
              onPress={() => openHike(previous.placeId)}
            />
          )}
          {next && (
            <Button
              variant="text"
              icon="arrow-forward"
              label={t('stages.next')}
              onPress={() => openHike(next.placeId)}
            />
          )}
        </ButtonRow>
      )}
      <Sheet visible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <View>
          {routePlaceId !== null && routePlaceId !== placeId && (
            <ListRow
              icon="route"
              label={t('stages.whole')}
              onPress={() => openHike(routePlaceId)}
            />
          )}
          {stages.map((stage) => (
            <ListRow
              key={stage.placeId}
              icon={stage === currentStage ? 'place' : 'hiking'}
              label={stage.name}
              description={[
                stage === currentStage ? t('stages.current') : describeStage(stage.stageNumber),
                formatTrackDistance(stage.distanceKm),
              ].join(' · ')}
              onPress={() => openHike(stage.placeId)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  neighbors: { marginTop: -spacing.xs, columnGap: 0, rowGap: 0 },
});
