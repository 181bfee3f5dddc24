import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { useApi } from '@/services/api/useApi';
import { createThemedStyles } from '@/theme/createThemedStyles';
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
  const { resolveApiUrl } = useApi();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale
        aria-label={t('enlargePhotos', { count: photos.length })}
        onPress={() => setIsOpen(true)}
        style={styles.thumbnails}
      >
        {photos.map(({ id, thumbnailUrl }) => (
          <Image
            key={id}
            source={resolveApiUrl(thumbnailUrl)}
            accessibilityLabel=""
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        ))}
      </PressableScale>
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {photos.map(({ id, url, width, height }, index) => (
          <Image
            key={id}
            accessible
            source={resolveApiUrl(url)}
            accessibilityLabel={t('photos:position', { position: index + 1, total: photos.length })}
            cachePolicy="memory"
            style={[styles.photo, { aspectRatio: width / height }]}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, borderRadius: radii.md },
  thumbnail: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 140,
    borderRadius: radii.md,
    backgroundColor: colors.skeleton,
  },
  photo: { width: '100%', borderRadius: radii.md, backgroundColor: colors.skeleton },
}));
