import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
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

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { PhotoFooter } from './PhotoFooter';
import { GalleryPhoto } from './GalleryPhoto';

interface PhotoPagerProps {
  photos: UploadedPhoto[];
  index: number;
  /** Size of one page in points. Remount the pager when `width` or the photos' ids change. */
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
  const listRef = useRef<FlatList<UploadedPhoto>>(null);
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentPhoto = photos[index];

  function formatPosition(photoIndex: number): string {
    return t('position', { position: photoIndex + 1, total: photos.length });
  }

  function trackIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex !== index && photos[visibleIndex]) onIndexChange(visibleIndex);
  }

  function scrollToPhoto(photoIndex: number): void {
    setIsZoomed(false);
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <View style={styles.pager}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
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
          <GalleryPhoto
            photo={photo}
            label={formatPosition(photoIndex)}
            width={width}
            height={height}
            isZoomed={isZoomed && photoIndex === index}
            onZoomChange={setIsZoomed}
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
      {currentPhoto && (
        <SafeAreaView edges={['bottom', 'left', 'right']} style={[styles.bar, styles.creditBar]}>
          <PhotoFooter photo={currentPhoto} />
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
