import { useMutation } from '@tanstack/react-query';
import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { pickGpxFile } from '@/services/gpx/gpxFiles';
import { releaseGpxFile } from '@/services/gpx/releaseGpxFile';
import type { StoredGpx } from '@/services/gpx/storedGpx';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface GpxFieldProps {
  value: StoredGpx | undefined;
  error?: string;
  onChange: (gpxFile: StoredGpx | undefined) => void;
}

export function GpxField({ value, error, onChange }: GpxFieldProps): ReactElement {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const picker = useMutation({
    mutationFn: pickGpxFile,
    onSuccess: (result) => typeof result === 'object' && onChange(result),
  });

  function describeError(): string | undefined {
    if (picker.data === 'too_large') {
      return t('gpx.tooLarge', { maxMegabytes: SUBMITTED_GPX_MAX_BYTES / 1e6 });
    }
    return picker.isError ? t('gpx.unreadable') : error;
  }

  function removeFile(): void {
    onChange(undefined);
    releaseGpxFile(value);
  }

  return (
    <Field label={t('gpx.label')} error={describeError()}>
      {value ? (
        <View style={styles.file}>
          <Icon name="route" color="primary" />
          <Text numberOfLines={2} style={styles.name}>
            {value.name ?? t('gpx.unnamed')}
          </Text>
          <IconButton icon="close" label={t('gpx.remove')} onPress={removeFile} />
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="route"
          label={t('gpx.attach')}
          loading={picker.isPending}
          onPress={() => picker.mutate()}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('gpx.hint')}
      </Text>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  name: { flex: 1, paddingVertical: spacing.xs },
}));
