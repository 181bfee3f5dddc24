import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { discardUpload, retryUpload, useUploadStatus } from './attemptsStore';
import { ContributionCard, thumbnailStyle } from './ContributionCard';
import { DeleteButton } from './DeleteButton';
import { StoredPhoto } from './StoredPhoto';
import { canRetractKind, getUploadKind } from './uploadKinds';
import { listPhotoIds, type Upload } from './uploadsStore';
import { UploadRejectionBanner, UploadBadge } from './UploadStatus';

export function UploadCard({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation('uploads');
  const { t: translateCommon } = useTranslation();
  const styles = useStyles();
  const status = useUploadStatus(upload);
  const kind = getUploadKind(upload.kind);
  const { label, subject } = kind.describePayload(upload.payload, translateCommon);
  const editHref = upload.refusal ? kind.getEditHref?.(upload.payload, upload.id) : undefined;
  const [photoId] = listPhotoIds(upload);

  const thumbnail = photoId ? (
    <StoredPhoto photoId={photoId} style={thumbnailStyle} />
  ) : (
    <View style={styles.iconTile}>
      <Icon name={kind.icon} size={32} color="primary" />
    </View>
  );
  return (
    <ContributionCard
      thumbnail={thumbnail}
      title={subject}
      caption={label}
      createdAt={upload.createdAt}
      badge={<UploadBadge upload={upload} />}
    >
      {upload.refusal && <UploadRejectionBanner refusal={upload.refusal} />}
      <View style={styles.actions}>
        {editHref !== undefined && (
          <Button
            variant="text"
            icon="edit"
            label={t('edit')}
            onPress={() => router.push(editHref)}
          />
        )}
        <Button
          variant="text"
          icon="refresh"
          disabled={status === 'sending'}
          label={translateCommon('actions.retry')}
          onPress={() => retryUpload(upload.id)}
        />
        <DeleteButton
          disabled={status === 'sending'}
          label={t('discard.action')}
          title={t('discard.title')}
          message={t(canRetractKind(upload.kind) ? 'discard.retractionMessage' : 'discard.message')}
          onConfirm={() => discardUpload(upload)}
        />
      </View>
    </ContributionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  iconTile: {
    ...thumbnailStyle,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginVertical: -spacing.xs,
  },
}));
