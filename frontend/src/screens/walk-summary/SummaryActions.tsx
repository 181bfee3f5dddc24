import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { AddPhotosSheet } from '@/features/photos/AddPhotosSheet';
import type { PlaceAction } from '@/features/places/placeAction';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { useShareWalkImage } from '@/features/walk-image/useShareWalkImage';
import { useSessionUser } from '@/services/session/session';
import { getWalkHref } from '@/services/walks/walkNavigation';
import { spacing } from '@/theme/metrics';

import { PublishWalkSheet } from './PublishWalkSheet';

type OpenSheet =
  | { name: 'more' | 'publish' }
  /** Without `place`, the user first chooses it. */
  | { name: 'review' | 'photo'; place?: PlaceReference };

interface SummaryActionsProps {
  walk: Walk;
  /** The hike that the walk followed, then the places on its way. */
  places: PlaceReference[];
}

/** One main offer, and the others in a sheet. */
export function SummaryActions({ walk, places }: SummaryActionsProps): ReactElement {
  const { t } = useTranslation('recording');
  const user = useSessionUser();
  const runAsExplorer = useExplorerGate();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const imageAction = useShareWalkImage(walk);
  const onlyPlace = places.length === 1 ? places[0] : undefined;

  function closeSheet(): void {
    setSheet(null);
  }

  const reviewAction: PlaceAction = {
    id: 'review',
    label: t('summary.review'),
    icon: 'rate-review',
    onPress: () => setSheet({ name: 'review', place: onlyPlace }),
  };
  const photoAction: PlaceAction = {
    id: 'photo',
    label: t('summary.photo'),
    icon: 'add-a-photo',
    onPress: () => runAsExplorer(() => setSheet({ name: 'photo', place: onlyPlace })),
  };
  const publishAction: PlaceAction = {
    id: 'publish',
    label: t('publish.title'),
    icon: 'public',
    onPress: () => runAsExplorer(() => setSheet({ name: 'publish' })),
  };
  const detailsAction: PlaceAction = {
    id: 'details',
    label: t('summary.details'),
    icon: 'show-chart',
    onPress: () => router.navigate(getWalkHref(walk.id)),
  };
  const mainAction = walk.sourcePlaceId ? reviewAction : imageAction;
  const otherActions = [
    ...(places.length > 0 ? [reviewAction, photoAction] : []),
    imageAction,
    publishAction,
    detailsAction,
  ].filter((action) => action !== mainAction);

  function renderSheet(): ReactElement | null {
    if (sheet?.name === 'review' || sheet?.name === 'photo') {
      const { name, place } = sheet;
      if (place && name === 'review') return <ReviewSheet place={place} onClose={closeSheet} />;
      if (place) return <AddPhotosSheet place={place} onClose={closeSheet} />;
      return (
        <Sheet key="place" visible title={t('summary.choosePlace')} onClose={closeSheet}>
          <ListGroup>
            {places.map((item) => (
              <ListRow
                key={item.id}
                label={item.name}
                onPress={() => setSheet({ name, place: item })}
              />
            ))}
          </ListGroup>
        </Sheet>
      );
    }
    if (sheet?.name === 'publish') {
      return user ? <PublishWalkSheet walk={walk} userId={user.id} onClose={closeSheet} /> : null;
    }
    return (
      sheet && (
        <Sheet key="more" visible title={t('summary.title')} onClose={closeSheet}>
          <ListGroup>
            {otherActions.map(({ id, icon, label, onPress }) => (
              <ListRow
                key={id}
                icon={icon}
                label={label}
                onPress={() => {
                  closeSheet();
                  onPress();
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )
    );
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          icon={mainAction.icon}
          label={mainAction.label}
          onPress={mainAction.onPress}
          style={styles.mainButton}
        />
        <Button
          variant="secondary"
          icon="more-horiz"
          label={t('summary.more')}
          onPress={() => setSheet({ name: 'more' })}
        />
      </View>
      {renderSheet()}
      {imageAction.overlay}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
