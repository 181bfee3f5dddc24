import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useApi } from '@/services/api/useApi';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

interface RemotePhotoProps extends Pick<ImageProps, 'cachePolicy'> {
  /** Relative to the API origin. */
  url: string;
  /** Shown while `url` loads. */
  placeholderUrl?: string;
  /** Omit it when the enclosing control has a label. */
  label?: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

/** The photo covers an icon, which therefore shows while it loads or if it fails. */
export function RemotePhoto({
  url,
  placeholderUrl,
  label = '',
  cachePolicy,
  style,
}: RemotePhotoProps): ReactElement {
  const { resolveApiUrl } = useApi();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="landscape" size={32} color="primary" />
      <Image
        accessible={label !== ''}
        accessibilityLabel={label}
        source={resolveApiUrl(url)}
        placeholder={placeholderUrl && { uri: resolveApiUrl(placeholderUrl) }}
        placeholderContentFit="cover"
        cachePolicy={cachePolicy}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));
