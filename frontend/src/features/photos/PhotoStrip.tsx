import type { Photo } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { formatPhotoCredit } from './formatPhotoCredit';
import { RemotePhoto } from './RemotePhoto';

/** Points. At this width the third photo shows at the edge of a phone, which invites a swipe. */
export const PHOTO_TILE_SIZE = { width: 156, height: 116 };

interface PhotoStripProps {
  photos: Photo[];
  onPhotoPress: (photo: Photo) => void;
  onEndReached: () => void;
}

export function PhotoStrip({ photos, onPhotoPress, onEndReached }: PhotoStripProps): ReactElement {
  const { t } = useTranslation('photos');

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
          <RemotePhoto url={photo.thumbnailUrl} style={PHOTO_TILE_SIZE} />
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

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: PHOTO_TILE_SIZE.width, gap: spacing.xs },
});
