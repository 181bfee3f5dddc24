import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RemotePhoto } from '@/features/photos/RemotePhoto';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';
import { HiddenNotice } from '@/features/votes/HiddenNotice';
import { radii, spacing } from '@/theme/metrics';

export function OwnEntryCard({ entry }: { entry: UploadedPhoto }): ReactElement {
  const { t } = useTranslation('challenges');
  const deletion = useContributionDeletion('photo', {
    endpoint: CONTRIBUTION_ENDPOINTS.deletePhoto,
    id: entry.id,
  });
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.row}>
        <RemotePhoto url={entry.thumbnailUrl} cachePolicy="memory" style={styles.thumbnail} />
        <Text variant="bodyStrong" style={styles.title}>
          {t('entry.own')}
        </Text>
        <DeleteButton
          label={t('entry.withdraw')}
          title={t('entry.withdrawTitle')}
          message={t('entry.withdrawMessage')}
          loading={deletion.isPending}
          onConfirm={deletion.mutate}
        />
      </View>
      <HiddenNotice content={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 48, height: 48, borderRadius: radii.sm },
  title: { flex: 1 },
});
