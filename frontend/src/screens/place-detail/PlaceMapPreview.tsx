import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { blockSecondTap } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { PlaceMap } from '@/features/places/PlaceMap';
import { useWalkWaypoints } from '@/features/walks/useWalkQuery';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface PlaceMapPreviewProps {
  place: PlaceSummary;
  trail?: Trail;
  style?: StyleProp<ViewStyle>;
  /** Additional markers. */
  children?: ReactNode;
}

/** A static map for a scrolling page. A press opens it in full. */
export function PlaceMapPreview({ place, style, ...mapProps }: PlaceMapPreviewProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  // Place screens stack without limit, while a browser allows about 16 WebGL contexts.
  const isFocused = useIsFocused();
  const waypoints = useWalkWaypoints(place.id);

  function openMap(): void {
    router.push({ pathname: '/place/[id]/map', params: { id: place.id } });
  }

  return (
    <View style={[styles.frame, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => {
          blockSecondTap(event);
          openMap();
        }}
        style={StyleSheet.absoluteFill}
      >
        {isFocused && (
          <PlaceMap {...mapProps} place={place} waypoints={waypoints} isInteractive={false} />
        )}
      </Pressable>
      <IconButton
        variant="surface"
        icon="fullscreen"
        label={t('place.open')}
        onPress={openMap}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 190,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryContainer,
  },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
