import type { Danger } from '@vadrouille/domain/dangers/danger';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { DangerSheet } from './DangerSheet';
import { useDangerAge, useDangerTitle } from './dangerText';

export function DangerBanner({ danger, trail }: { danger: Danger; trail?: Trail }): ReactElement {
  const { t } = useTranslation('dangers');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = useDangerTitle(danger, trail);
  const age = useDangerAge(danger);
  const subtitle = danger.expiresAt === null ? `${age} · ${t('confirmed')}` : age;
  return (
    <>
      <PressableScale
        aria-label={[title, danger.note, subtitle].filter(Boolean).join(', ')}
        onPress={() => setIsOpen(true)}
        style={styles.banner}
      >
        <Icon name="warning" color="danger" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="danger">
            {title}
          </Text>
          {danger.note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {danger.note}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-right" color="danger" />
      </PressableScale>
      {isOpen && <DangerSheet danger={danger} trail={trail} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.dangerContainer,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
