import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/metrics';

import { GalleryPhoto } from './GalleryPhoto';
import { PhotoFooter } from './PhotoFooter';
import { useKeyHandlers } from './useKeyHandlers';

interface PhotoViewerProps {
  photos: UploadedPhoto[];
  index: number;
  isVotingClosed?: boolean;
  onEndReached: () => void;
  onClose: () => void;
}

function PhotoPager({
  photos,
  index,
  isVotingClosed,
  onEndReached,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<UploadedPhoto>>(null);
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentPhoto = photos[index];

  function formatPosition(photoIndex: number): string {
    return t('position', { position: photoIndex + 1, total: photos.length });
  }

  function trackIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const photo = photos[Math.round(nativeEvent.contentOffset.x / width)];
    if (photo && photo !== currentPhoto) router.setParams({ photo: photo.id });
  }

  function scrollToPhoto(photoIndex: number): void {
    if (!photos[photoIndex]) return;
    setIsZoomed(false);
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  useKeyHandlers({
    Escape: onClose,
    ArrowLeft: () => scrollToPhoto(index - 1),
    ArrowRight: () => scrollToPhoto(index + 1),
  });

  return (
    <View role="main" style={styles.pager} onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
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
              isRepeatable
              icon="chevron-left"
              label={t('previous')}
              color="onScrim"
              disabled={index === 0}
              onPress={() => scrollToPhoto(index - 1)}
            />
            <IconButton
              isRepeatable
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
          <View style={contentColumn}>
            <PhotoFooter photo={currentPhoto} isVotingClosed={isVotingClosed} />
          </View>
        </SafeAreaView>
      )}
    </View>
  );
}

/** Shows `photos` full screen, and keeps the id of the one in view in the route parameter `photo`. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  // The scroll offset is valid for one page width and one order of photos.
  return <PhotoPager key={[width, ...props.photos.map(({ id }) => id)].join()} {...props} />;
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
  creditBar: { bottom: 0, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
