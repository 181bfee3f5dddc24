import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/i18n/useErrorText';

import { useCodeRequest } from './authMutations';
import { LegalLinks } from './LegalLinks';
import { findPendingCodeEmail } from './pendingCodeStore';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { describeFields } = useErrorText();
  const [email, setEmail] = useState(initialEmail);
  const [pendingEmail] = useState(findPendingCodeEmail);
  const { mutate: requestCode, reset: resetRequest, error, isPending } = useCodeRequest();

  function changeEmail(text: string): void {
    setEmail(text);
    if (error) resetRequest();
  }

  function submitEmail(): void {
    if (!isPending) requestCode(email, { onSuccess: onCodeSent });
  }

  return (
    <>
      <StepHeading icon="hiking" title={t('email.title')} message={t('email.message')} />
      <TextField
        label={t('email.label')}
        value={email}
        error={error instanceof z.ZodError ? t('email.invalid') : describeFields(error).email}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <FormError error={error} fieldNames={['email']} />
      <Button label={t('email.submit')} loading={isPending} onPress={submitEmail} />
      {pendingEmail !== undefined && (
        <Button
          variant="text"
          label={t('email.enterCode')}
          onPress={() => onCodeSent(pendingEmail)}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('email.note')}
      </Text>
      <LegalLinks />
    </>
  );
}
