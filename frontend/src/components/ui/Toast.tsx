import type { TFunction } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dismissToast, type ToastContent, type ToastText } from '@/services/toasts';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Milliseconds that a neutral toast stays on screen, without and with an action. */
const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

function resolveText(text: ToastText, t: TFunction): string {
  return typeof text === 'string' ? text : text(t);
}

export function Toast({ toast }: { toast: ToastContent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action } = toast;
  const message = resolveText(toast.message, t);
  const isError = toast.tone === 'error';
  useAnnouncement(message);

  useEffect(() => {
    if (toast.tone === 'error') return undefined;
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => dismissToast(toast), durationMs);
    return (): void => clearTimeout(timeout);
  }, [toast]);

  return (
    <View role={isError ? 'alert' : undefined} style={[styles.toast, isError && styles.error]}>
      <View style={styles.content}>
        <Text
          variant="label"
          color={isError ? 'onDanger' : 'onInverseSurface'}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            color={isError ? 'onDanger' : 'inverseAccent'}
            label={resolveText(action.label, t)}
            onPress={() => {
              dismissToast(toast);
              action.onPress();
            }}
          />
        )}
      </View>
      {isError && (
        <IconButton
          icon="close"
          color="onDanger"
          label={t('actions.close')}
          onPress={() => dismissToast(toast)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.inverseSurface,
    ...shadows.raised,
  },
  error: { backgroundColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexBasis: '55%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
