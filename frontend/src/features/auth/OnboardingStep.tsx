import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useErrorText } from '@/i18n/useErrorText';
import { useProfileMutation } from '@/services/session/profileQueries';

import { useSignOut } from './authMutations';
import { DisplayNameField } from './DisplayNameField';
import { LegalLinks } from './LegalLinks';
import { StepHeading } from './StepHeading';

export function OnboardingStep(): ReactElement {
  const { t } = useTranslation('auth');
  const [displayName, setDisplayName] = useState('');
  const [acceptsTerms, setAcceptsTerms] = useState(false);
  const { mutate: updateProfile, error, isPending } = useProfileMutation();
  const signOut = useSignOut();
  const fieldErrors = useErrorText().describeFields(error);
  const termsError =
    fieldErrors.acceptsTerms && !acceptsTerms ? t('onboarding.termsRequired') : null;
  useAnnouncement(termsError);

  return (
    <>
      <StepHeading
        icon="waving-hand"
        title={t('onboarding.title')}
        message={t('onboarding.message')}
      />
      <DisplayNameField
        value={displayName}
        error={fieldErrors.displayName}
        onChangeText={setDisplayName}
      />
      <View>
        <Checkbox
          label={t('onboarding.acceptTerms')}
          checked={acceptsTerms}
          onChange={setAcceptsTerms}
        />
        {termsError !== null && (
          <Text role="alert" variant="caption" color="danger">
            {termsError}
          </Text>
        )}
      </View>
      <FormError error={error} fieldNames={['displayName', 'acceptsTerms']} />
      <Button
        label={t('onboarding.submit')}
        loading={isPending}
        onPress={() => updateProfile({ displayName, acceptsTerms })}
      />
      <View>
        <LegalLinks />
        <Button variant="text" label={t('code.changeEmail')} onPress={signOut} />
      </View>
    </>
  );
}
