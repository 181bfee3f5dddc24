import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

export function VisitorCard(): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Icon name="hiking" size={32} color="primary" />
        </View>
        <View style={styles.texts}>
          <Text variant="subtitle">{t('visitor.name')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('visitor.description')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
