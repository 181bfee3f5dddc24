import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

/** A new code invalidates the previous one, which needs this long to arrive. */
const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  isSending: boolean;
  /** The delay restarts when it resolves. The caller shows a failure. */
  onResend: () => Promise<void>;
}

export function ResendButton({ isSending, onResend }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const [delayS, setDelayS] = useState(RESEND_DELAY_S);
  const isDelayed = delayS > 0;

  useEffect(() => {
    if (!isDelayed) return undefined;
    // Reads the clock, because timers pause while the user is in their mail app.
    const deadlineMs = Date.now() + RESEND_DELAY_S * 1000;
    const timer = setInterval(() => setDelayS(Math.round((deadlineMs - Date.now()) / 1000)), 1000);
    return (): void => clearInterval(timer);
  }, [isDelayed]);

  function resendCode(): void {
    onResend().then(
      () => setDelayS(RESEND_DELAY_S),
      () => undefined,
    );
  }

  if (isDelayed) {
    return (
      <Text variant="label" color="textSecondary" align="center" style={styles.delay}>
        {t('code.resendDelay', { delayS })}
      </Text>
    );
  }
  return (
    <Button variant="text" label={t('code.resend')} loading={isSending} onPress={resendCode} />
  );
}

const styles = StyleSheet.create({ delay: { paddingVertical: spacing.md } });
