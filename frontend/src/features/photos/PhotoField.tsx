import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { StoredPhoto } from '@/features/uploads/StoredPhoto';
import { openAppSettings } from '@/services/openAppSettings';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import type { PhotoPicker } from './usePhotoPicker';

/** Points. Four tiles fit a 390 pt screen, and three a 320 pt one. */
const TILE_SIZE = 83;

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
] as const;

export function PhotoField({
  picker,
  error,
}: {
  picker: PhotoPicker;
  error?: string;
}): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { photoIds, maxCount, isPicking, failure } = picker;
  const failureMessage = failure && t(`field.failures.${failure}`, { maxCount });
  const isDenied = failure === 'cameraDenied' || failure === 'libraryDenied';
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: (): void => void openAppSettings(),
  };
  const retryAction =
    failure === 'cameraDeclined'
      ? {
          label: t('common:actions.retry'),
          onPress: (): void => void picker.addPhotos('camera'),
        }
      : undefined;
  useAnnouncement(failureMessage);

  return (
    <Field label={t('field.label', { photoCount: photoIds.length, maxCount })} error={error}>
      <View style={styles.tiles}>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={styles.tile}>
            <StoredPhoto photoId={photoId} style={StyleSheet.absoluteFill} />
            <PressableScale
              aria-label={t('field.remove', { position: index + 1 })}
              disabled={isPicking}
              style={styles.removeButton}
              onPress={() => picker.removePhoto(photoId)}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </PressableScale>
          </View>
        ))}
        {isPicking && (
          <View style={[styles.tile, styles.outlined]}>
            <ActivityIndicator aria-label={t('field.preparing')} color={colors.primary} />
          </View>
        )}
        {photoIds.length < maxCount &&
          SOURCES.map(({ source, icon }) => (
            <PressableScale
              key={source}
              aria-label={t(`field.sources.${source}`)}
              disabled={isPicking}
              style={[styles.tile, styles.outlined]}
              onPress={() => void picker.addPhotos(source)}
            >
              <Icon name={icon} size={24} color="primary" />
              <Text variant="caption" color="primary" align="center">
                {t(`field.sources.${source}`)}
              </Text>
            </PressableScale>
          ))}
      </View>
      {/* Not a toast, which a sheet would cover. */}
      {picker.undoRemovals && (
        <Banner
          icon="delete-outline"
          message={t('field.removed')}
          action={{ label: t('field.restore'), onPress: picker.undoRemovals }}
        />
      )}
      {failureMessage !== null && (
        <Banner
          tone="warning"
          message={failureMessage}
          action={isDenied ? settingsAction : retryAction}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, minHeight: TILE_SIZE },
  outlined: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radii.lg,
  },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
