import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';
import { HiddenNotice } from '@/features/votes/HiddenNotice';
import { useApi } from '@/services/api/useApi';
import { radii, spacing } from '@/theme/metrics';

export function OwnEntryCard({ entry }: { entry: UploadedPhoto }): ReactElement {
  const { t } = useTranslation('challenges');
  const { resolveApiUrl } = useApi();
  const deletion = useContributionDeletion(`/photos/${entry.id}`);
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.row}>
        <Image
          source={resolveApiUrl(entry.thumbnailUrl)}
          accessibilityLabel=""
          cachePolicy="memory"
          style={styles.thumbnail}
        />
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
      <FormError error={deletion.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 48, height: 48, borderRadius: radii.sm },
  title: { flex: 1 },
});
