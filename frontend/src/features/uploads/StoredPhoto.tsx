import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { getPhotoUri } from '@/services/photos/photoFiles';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

interface StoredPhotoProps {
  photoId: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

/** Shows an unsent photo from the device's storage. */
export function StoredPhoto({ photoId, style }: StoredPhotoProps): ReactElement {
  const styles = useStyles();
  const { data: uri } = useQuery({
    queryKey: ['storedPhoto', photoId],
    queryFn: () => getPhotoUri(photoId),
  });
  return (
    <View style={[styles.frame, style]}>
      {uri === null && <Icon name="broken-image" color="danger" />}
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.primaryContainer,
  },
}));
