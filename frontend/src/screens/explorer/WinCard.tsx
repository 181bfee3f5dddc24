import type { Win } from '@vadrouille/domain/explorers/public-profile';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openChallenge } from '@/features/challenges/openChallenge';
import { RemotePhoto } from '@/features/photos/RemotePhoto';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme/metrics';

export function WinCard({ win }: { win: Win }): ReactElement {
  const { t } = useTranslation('explorers');
  const { formatMonth } = useFormatters();
  const locale = useLocale();

  return (
    <PressableScale onPress={() => openChallenge(win.id, win.photoId)}>
      <Card style={styles.card}>
        <RemotePhoto url={win.thumbnailUrl} style={styles.image} />
        <View style={styles.texts}>
          <Badge tone="warning" icon="emoji-events" label={t('winner')} />
          <Text variant="heading">{win.theme[locale]}</Text>
          <Text variant="caption" color="textSecondary">
            {capitalizeText(formatMonth(win.month))}
          </Text>
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 96, height: 96 },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
