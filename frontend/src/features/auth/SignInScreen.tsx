import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { goBackOrReplace } from '@/services/navigation';
import { useSessionUser } from '@/services/session/session';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { OnboardingStep } from './OnboardingStep';
import { findPendingCodeEmail } from './pendingCodeStore';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const user = useSessionUser();
  const isComplete = user?.isProfileComplete === true;
  const [{ email, isCodeSent }, setProgress] = useState(() => {
    const pendingEmail = findPendingCodeEmail();
    return { email: pendingEmail ?? '', isCodeSent: pendingEmail !== undefined };
  });
  // The code is consumed: signing out of onboarding starts again from the address.
  if (user && isCodeSent) setProgress({ email, isCodeSent: false });

  useFocusEffect(
    useCallback(() => {
      if (isComplete) goBackOrReplace('/profile');
    }, [isComplete]),
  );

  function renderStep(): ReactElement | null {
    if (user) return isComplete ? null : <OnboardingStep />;
    return isCodeSent ? (
      <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    ) : (
      <EmailStep
        initialEmail={email}
        onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
      />
    );
  }

  return (
    <Screen
      scrollable
      title={t('signIn')}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton parentHref="/profile" title={t('signIn')} />}
    >
      {renderStep()}
    </Screen>
  );
}
