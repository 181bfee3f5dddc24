import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@vadrouille/domain/accounts/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/i18n/useErrorText';
import { ApiError } from '@/services/api/ApiError';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

import { useCodeRequest, useCodeVerification } from './authMutations';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

/** Pasted text may contain spaces, or a whole sentence of the email. */
function extractCode(text: string): string {
  return text.match(CODE_PATTERN)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { describeFields } = useErrorText();
  const [code, setCode] = useState('');
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification(email);

  function submitCode(submittedCode: string): void {
    if (verification.isPending) return;
    verification.mutate(submittedCode, {
      onError: (error) => {
        if (error instanceof ApiError && error.fields.code) setCode('');
      },
    });
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    setCode(nextCode);
    if (verification.isError) verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    verification.reset();
    await codeRequest.mutateAsync(email);
    setCode('');
    showToast({ message: t('code.resent') });
  }

  return (
    <>
      <StepHeading
        icon="mark-email-unread"
        title={t('code.title')}
        message={t('code.message', { email, lifetimeMin: SIGN_IN_CODE_LIFETIME_MIN })}
      />
      {/* No `maxLength`: it would truncate pasted text before the code is extracted. */}
      <TextField
        label={t('code.label', { length: SIGN_IN_CODE_LENGTH })}
        value={code}
        error={
          verification.error instanceof z.ZodError
            ? t('code.incomplete', { length: SIGN_IN_CODE_LENGTH })
            : describeFields(verification.error).code
        }
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        style={styles.code}
      />
      <FormError error={verification.error ?? codeRequest.error} fieldNames={['code']} />
      <Button
        label={t('code.submit')}
        loading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('code.note')}
        </Text>
        <ResendButton isSending={codeRequest.isPending} onResend={resendCode} />
        <Button variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.statistic, letterSpacing: spacing.md, textAlign: 'center' },
});
