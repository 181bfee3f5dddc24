import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

interface NoticePillProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  /** For a notice that would otherwise cover the map until arrival. */
  isDismissible?: boolean;
}

export function NoticePill({
  icon,
  text,
  isWarning = false,
  isDismissible = false,
}: NoticePillProps): ReactElement | null {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  const style = [styles.pill, isWarning && styles.warning];
  const content = (
    <>
      <Icon name={icon} size={18} color={isWarning ? 'warning' : 'text'} />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </>
  );
  if (!isDismissible) return <View style={style}>{content}</View>;
  return (
    <PressableScale
      aria-label={t('notices.dismiss', { text })}
      onPress={() => setIsDismissed(true)}
      style={[style, styles.touchTarget]}
    >
      {content}
      <Icon name="close" size={18} color="textSecondary" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  warning: { backgroundColor: colors.warningContainer },
  touchTarget: { minHeight: MIN_TOUCH_TARGET },
  text: { flexShrink: 1 },
}));
