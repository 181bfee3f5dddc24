import type { Win } from '@vadrouille/domain/explorers/public-profile';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { useApi } from '@/services/api/useApi';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

export function WinCard({ win }: { win: Win }): ReactElement {
  const { t } = useTranslation('explorers');
  const { formatMonth } = useFormatters();
  const { resolveApiUrl } = useApi();
  const locale = useLocale();
  const styles = useStyles();
  const params = { id: win.id, photo: win.photoId };
  return (
    <PressableScale onPress={() => router.push({ pathname: '/challenge/[id]', params })}>
      <Card style={styles.card}>
        <Image
          source={resolveApiUrl(win.thumbnailUrl)}
          accessibilityLabel=""
          style={styles.image}
        />
        <View style={styles.texts}>
          <Badge tone="success" icon="emoji-events" label={t('winner')} />
          <Text variant="heading">{win.theme[locale]}</Text>
          <Text variant="caption" color="textSecondary">
            {formatMonth(win.month)}
          </Text>
        </View>
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 96, height: 96, borderRadius: radii.md, backgroundColor: colors.skeleton },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
}));
