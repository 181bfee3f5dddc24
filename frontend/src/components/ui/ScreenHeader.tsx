import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBackOrReplace } from '@/services/navigation';
import { spacing } from '@/theme/metrics';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Above this text scale, a large title of one word breaks across lines on a narrow phone. */
const LARGE_TITLE_MAX_SCALE = 1.25;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Where the back button leads when there is no history, as after a reload. */
  parentHref?: Href;
  /** Shows a close button, for a form. */
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  parentHref = '/',
  onClose,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = hasBackButton || onClose !== undefined;
  return (
    <View style={[styles.header, isCompact && styles.compact]}>
      {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label={t('actions.back')}
          onPress={() => goBackOrReplace(parentHref)}
        />
      )}
      <View style={styles.texts}>
        <Heading
          level={1}
          variant={isCompact ? 'heading' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={isCompact ? undefined : LARGE_TITLE_MAX_SCALE}
        >
          {title}
        </Heading>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  compact: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  texts: { flex: 1 },
});
