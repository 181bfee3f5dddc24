import type { Photo } from '@vadrouille/domain/photos/photo';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/services/api/useApi';
import { COLORS } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { formatPhotoCredit } from './formatPhotoCredit';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  /** Size of one page in points. Remount the pager when `width` changes. */
  width: number;
  height: number;
  onIndexChange: (index: number) => void;
  onEndReached: () => void;
  onClose: () => void;
}

export function PhotoPager({
  photos,
  index,
  width,
  height,
  onIndexChange,
  onEndReached,
  onClose,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { resolveApiUrl } = useApi();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const credit = photos[index]?.credit;

  function formatPosition(photoIndex: number): string {
    return t('position', { position: photoIndex + 1, total: photos.length });
  }

  function trackIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex !== index && photos[visibleIndex]) onIndexChange(visibleIndex);
  }

  function scrollToPhoto(photoIndex: number): void {
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <View style={styles.pager}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, photoIndex) => ({
          index: photoIndex,
          length: width,
          offset: width * photoIndex,
        })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={trackIndex}
        onEndReached={onEndReached}
        renderItem={({ item: photo, index: photoIndex }) => (
          <Image
            accessible
            accessibilityLabel={formatPosition(photoIndex)}
            source={resolveApiUrl(photo.url)}
            placeholder={{ uri: resolveApiUrl(photo.thumbnailUrl) }}
            contentFit="contain"
            placeholderContentFit="contain"
            style={{ width, height }}
          />
        )}
      />
      <SafeAreaView edges={['top', 'left', 'right']} style={[styles.bar, styles.topBar]}>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          color="onScrim"
          onPress={onClose}
        />
        <Text variant="label" color="onScrim" aria-live="polite" style={styles.position}>
          {formatPosition(index)}
        </Text>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('previous')}
              color="onScrim"
              disabled={index === 0}
              onPress={() => scrollToPhoto(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('next')}
              color="onScrim"
              disabled={index === photos.length - 1}
              onPress={() => scrollToPhoto(index + 1)}
            />
          </>
        )}
      </SafeAreaView>
      {credit && (
        <SafeAreaView edges={['bottom', 'left', 'right']} style={[styles.bar, styles.creditBar]}>
          <ExternalLink url={credit.sourceUrl} label={formatPhotoCredit(credit)} color="onScrim" />
        </SafeAreaView>
      )}
    </View>
  );
}

// Photos are shown on the dark palette in both appearances.
const styles = StyleSheet.create({
  pager: { flex: 1, backgroundColor: COLORS.dark.background },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: spacing.sm,
    backgroundColor: COLORS.dark.backdrop,
  },
  topBar: { top: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { flex: 1 },
  creditBar: { bottom: 0, paddingHorizontal: spacing.lg },
});
