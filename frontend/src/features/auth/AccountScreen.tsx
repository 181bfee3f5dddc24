import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSessionUser } from '@/services/session/session';

interface AccountScreenProps {
  title: string;
  access?: 'account' | 'moderator';
  scrollable?: boolean;
  parentHref?: Href;
  children: ReactNode;
}

/** A screen whose children mount only for a user with `access`. A visitor is offered sign-in. */
export function AccountScreen({
  title,
  access = 'account',
  scrollable = false,
  parentHref = '/profile',
  children,
}: AccountScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const user = useSessionUser();
  const hasAccess = access === 'moderator' ? user?.role === 'moderator' : user !== null;
  return (
    <Screen
      scrollable={scrollable || !hasAccess}
      title={title}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton parentHref={parentHref} title={title} />}
    >
      {hasAccess && children}
      {!user && (
        <EmptyState
          icon="account-circle"
          title={t('required.title')}
          message={t('required.message')}
          action={{ label: t('signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
      {user && !hasAccess && (
        <EmptyState icon="lock" title={t('forbidden.title')} message={t('forbidden.message')} />
      )}
    </Screen>
  );
}
