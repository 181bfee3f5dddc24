import { useMutation } from '@tanstack/react-query';
import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { MAP_BBOX } from '@vadrouille/domain/tiles/limits';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PointPicker } from '@/components/map/PointPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TownSearch } from '@/features/filters/TownSearch';
import { PreciseLocationBanner } from '@/features/location/PreciseLocationBanner';
import { usePermissionAction } from '@/features/location/usePermissionAction';
import { usePositionSource } from '@/services/location/positionSource';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { useServices } from '@/services/ServicesContext';
import { CATEGORY_COLORS, CATEGORY_ICONS } from '@/theme/categories';
import { radii, spacing } from '@/theme/metrics';

/** Without a network, a first satellite fix is slow. */
const POSITION_TIMEOUT_MS = 45_000;

type PositionFailure = 'denied' | 'approximate' | 'unavailable' | 'abroad';

interface PositionFieldProps {
  value: Coordinates | null;
  category: PlaceCategory | null;
  error?: string;
  onChange: (coordinates: Coordinates) => void;
}

/** Without a `value`, the pin starts at a new, precise fix: the one that lists use can be 100 m off. */
export function PositionField({
  value,
  category,
  error,
  onChange,
}: PositionFieldProps): ReactElement {
  const { t } = useTranslation(['submissions', 'location']);
  const { locationProvider } = useServices();
  const { readFix } = usePositionSource();
  const { isApproximate, requestPermission } = useLocationAccess();
  const [isSearchingTown, setIsSearchingTown] = useState(false);

  const positionRequest = useMutation({
    mutationFn: async (): Promise<Coordinates | PositionFailure> => {
      try {
        if ((await requestPermission()) !== 'granted') return 'denied';
        if ((await locationProvider.getAccess()).isApproximate) return 'approximate';
        const { lon, lat } = await readFix({ timeoutMs: POSITION_TIMEOUT_MS, isPrecise: true });
        return isInBoundingBox({ lon, lat }, MAP_BBOX) ? { lon, lat } : 'abroad';
      } catch {
        return 'unavailable';
      }
    },
  });
  const failure = typeof positionRequest.data === 'string' ? positionRequest.data : null;
  const permissionAction = usePermissionAction(requestPosition);

  function requestPosition(): void {
    positionRequest.mutate(undefined, {
      onSuccess: (position) => typeof position !== 'string' && onChange(position),
    });
  }

  /** The reset keeps a late fix from moving the pin that the user set. */
  function setPinPosition({ lon, lat }: Coordinates): void {
    positionRequest.reset();
    setIsSearchingTown(false);
    onChange({ lon, lat });
  }

  const setInitialPin = useEffectEvent(() => {
    if (!value) requestPosition();
  });
  useEffect(() => setInitialPin(), []);

  return (
    <Field label={t('fields.position')}>
      <PointPicker
        label={t('position.map')}
        value={value}
        onChange={setPinPosition}
        pinIcon={category ? CATEGORY_ICONS[category] : undefined}
        pinColor={category ? CATEGORY_COLORS.light[category].foreground : undefined}
        style={styles.map}
      />
      <View>
        <Text variant="caption" color="textSecondary">
          {positionRequest.isPending ? t('location:locating') : t('position.hint')}
        </Text>
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="my-location"
            label={t('position.useMine')}
            loading={positionRequest.isPending}
            onPress={requestPosition}
          />
          <Button
            variant="text"
            icon="search"
            label={t('location:chooseTown')}
            onPress={() => setIsSearchingTown(true)}
          />
        </View>
      </View>
      {error !== undefined && <Banner tone="danger" message={error} />}
      {failure === 'approximate' && isApproximate && <PreciseLocationBanner purpose="pin" />}
      {failure && failure !== 'approximate' && (
        <Banner
          icon="location-off"
          message={t(`position.${failure}`)}
          action={failure === 'denied' ? permissionAction : undefined}
        />
      )}
      <Sheet
        isFullHeight
        visible={isSearchingTown}
        title={t('location:chooseTown')}
        onClose={() => setIsSearchingTown(false)}
      >
        <TownSearch onSelect={setPinPosition} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
});
