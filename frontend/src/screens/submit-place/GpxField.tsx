import { useMutation } from '@tanstack/react-query';
import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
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
  /** Its file is kept until another is attached or the field unmounts. */
  const [removedFile, setRemovedFile] = useState<StoredGpx>();
  const releaseRemovedFile = useEffectEvent(() => releaseGpxFile(removedFile));
  useEffect(() => (): void => releaseRemovedFile(), []);

  function attachFile(gpxFile: StoredGpx): void {
    if (gpxFile !== removedFile) releaseGpxFile(removedFile);
    setRemovedFile(undefined);
    onChange(gpxFile);
  }

  const picker = useMutation({
    mutationFn: pickGpxFile,
    onSuccess: (result) => typeof result === 'object' && attachFile(result),
  });

  function describeError(): string | undefined {
    if (picker.data === 'too_large') {
      return t('gpx.tooLarge', { maxMegabytes: SUBMITTED_GPX_MAX_BYTES / 1e6 });
    }
    return picker.isError ? t('gpx.unreadable') : error;
  }

  function removeFile(): void {
    onChange(undefined);
    setRemovedFile(value);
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
      {removedFile && (
        <Banner
          icon="delete-outline"
          message={t('gpx.removed')}
          action={{ label: t('gpx.restore'), onPress: () => attachFile(removedFile) }}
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
