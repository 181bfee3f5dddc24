import { replaceCoverUrl } from '@vadrouille/domain/explorers/block';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { useApi } from '@/services/api/useApi';
import { useCoverReplacements } from '@/services/coverReplacements';
import type { IllustrationPalette } from '@/theme/illustrationPalettes';

const FADE_DURATION_MS = 150;

interface PlaceImageProps {
  place: Pick<PlaceSummary, 'id' | 'name' | 'category' | 'thumbnailUrl' | 'elevationM' | 'trail'>;
  /** In a list, the illustration's palette from `selectListPalettes`. */
  palette?: IllustrationPalette;
  /** A photo to show instead of the thumbnail, relative to the API origin. */
  url?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The photo covers the illustration, which therefore shows while it loads or if it fails. */
export function PlaceImage({
  place,
  url: requestedUrl = place.thumbnailUrl,
  palette,
  style,
}: PlaceImageProps): ReactElement {
  const { resolveApiUrl } = useApi();
  const replacements = useCoverReplacements();
  const url = requestedUrl && replaceCoverUrl(replacements, requestedUrl);
  return (
    <View aria-hidden style={[styles.container, style]}>
      <CategoryIllustration
        category={place.category}
        placeName={place.name}
        seed={place.id}
        elevationM={place.trail?.maxElevationM ?? place.elevationM ?? undefined}
        palette={palette}
      />
      {url !== null && (
        <Image
          accessibilityLabel=""
          source={{ uri: resolveApiUrl(url) }}
          recyclingKey={place.id}
          contentFit="cover"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
