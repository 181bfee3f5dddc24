import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { RemotePhoto } from '@/features/photos/RemotePhoto';
import { radii, spacing } from '@/theme/metrics';

/** Thumbnails that open the uncropped photos. They are not public, so they skip the disk cache. */
export function PhotoPreviews({
  title,
  photos,
}: {
  title: string;
  photos: UploadedPhoto[];
}): ReactElement {
  const { t } = useTranslation(['moderation', 'photos']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale
        aria-label={t('enlargePhotos', { count: photos.length })}
        onPress={() => setIsOpen(true)}
        style={styles.thumbnails}
      >
        {photos.map(({ id, thumbnailUrl }) => (
          <RemotePhoto key={id} url={thumbnailUrl} cachePolicy="memory" style={styles.thumbnail} />
        ))}
      </PressableScale>
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {/* A keyboard can scroll the sheet only if it contains something focusable. */}
        <View role="group" aria-label={title} tabIndex={0} style={styles.photos}>
          {photos.map(({ id, url, width, height }, index) => (
            <RemotePhoto
              key={id}
              url={url}
              label={t('photos:position', { position: index + 1, total: photos.length })}
              cachePolicy="memory"
              style={{ aspectRatio: width / height }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, borderRadius: radii.md },
  thumbnail: { flexGrow: 1, flexBasis: '40%', height: 140 },
  photos: { gap: spacing.md },
});
