import type { Photo } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';

import { formatPhotoCredit } from './formatPhotoCredit';
import { openGallery } from './openGallery';
import { RemotePhoto } from './RemotePhoto';

/** Replaces the strip for a single photo, which the top of the screen already shows. */
export function PhotoRow({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <PressableScale onPress={() => openGallery(photo)}>
      <Card padded={false} style={styles.row}>
        <RemotePhoto url={photo.thumbnailUrl} style={styles.image} />
        <View style={styles.texts}>
          <Text variant="label">{t('open')}</Text>
          {photo.credit && (
            <Text variant="caption" color="textSecondary">
              {formatPhotoCredit(photo.credit)}
            </Text>
          )}
        </View>
        <Icon name="fullscreen" size={24} color="accentText" />
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  image: { width: 80, height: 60, borderRadius: radii.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
