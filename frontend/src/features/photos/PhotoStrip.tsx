import type { Photo } from '@vadrouille/domain/photos/photo';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/services/api/useApi';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { formatPhotoCredit } from './formatPhotoCredit';

/** Points. At this width the third photo shows at the edge of a phone, which invites a swipe. */
export const PHOTO_TILE_SIZE = { width: 156, height: 116 };

interface PhotoStripProps {
  photos: Photo[];
  onPhotoPress: (photo: Photo) => void;
  onEndReached: () => void;
}

export function PhotoStrip({ photos, onPhotoPress, onEndReached }: PhotoStripProps): ReactElement {
  const { t } = useTranslation('photos');
  const { resolveApiUrl } = useApi();
  const styles = useStyles();

  function formatTileLabel({ credit }: Photo, index: number): string {
    const position = t('position', { position: index + 1, total: photos.length });
    return credit ? `${position}, ${formatPhotoCredit(credit)}` : position;
  }

  return (
    <FlatList
      horizontal
      data={photos}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
      renderItem={({ item: photo, index }) => (
        <PressableScale
          aria-label={formatTileLabel(photo, index)}
          style={styles.tile}
          onPress={() => onPhotoPress(photo)}
        >
          <Image
            source={resolveApiUrl(photo.thumbnailUrl)}
            accessibilityLabel=""
            contentFit="cover"
            style={styles.image}
          />
          {photo.credit && (
            <View>
              <Text variant="caption" numberOfLines={1}>
                {photo.credit.author}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {photo.credit.license}
              </Text>
            </View>
          )}
        </PressableScale>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: PHOTO_TILE_SIZE.width, gap: spacing.xs },
  image: { ...PHOTO_TILE_SIZE, borderRadius: radii.md, backgroundColor: colors.skeleton },
}));
