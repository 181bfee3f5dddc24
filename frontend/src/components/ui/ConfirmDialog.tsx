import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Heading } from './Heading';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 400;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ModalLayer visible={visible} label={title} alignment="center" onClose={onCancel}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Heading level={2}>{title}</Heading>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onCancel}
          />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  dialog: {
    width: '88%',
    maxWidth: MAX_DIALOG_WIDTH,
    alignSelf: 'center',
    flexShrink: 1,
    gap: spacing.xl,
    marginBottom: spacing.xxl,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  content: { gap: spacing.sm },
}));
