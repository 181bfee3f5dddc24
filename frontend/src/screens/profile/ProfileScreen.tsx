import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { BackupRow } from '@/features/backup/BackupRow';
import { ModerationRow } from '@/features/moderation/ModerationRow';
import { InboxButton } from '@/features/notifications/InboxButton';
import { NotificationSettingsRow } from '@/features/notifications/NotificationSettingsRow';
import { OfflineMapsRow } from '@/features/offline-maps/OfflineMapsRow';
import { useLocale } from '@/i18n/useLocale';
import { useProfileQuery } from '@/services/session/profileQueries';
import { getSession, useSessionUser } from '@/services/session/session';

import { AccountRows } from './AccountRows';
import { ContributionRows } from './ContributionRows';
import { PreferenceRow } from './PreferenceRow';
import { ProfileCard } from './ProfileCard';
import { usePreferenceOptions } from './usePreferenceOptions';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'legal']);
  const locale = useLocale();
  const options = usePreferenceOptions();
  const user = useSessionUser();
  const { refetch: refetchProfile } = useProfileQuery();

  useFocusEffect(
    useCallback(() => {
      if (getSession()) void refetchProfile({ cancelRefetch: false });
    }, [refetchProfile]),
  );

  return (
    <Screen
      scrollable
      title={t('title')}
      header={<ScreenHeader title={t('title')} trailing={user && <InboxButton />} />}
    >
      <ProfileCard />
      {user && user.suspensionReason !== null && (
        <Banner
          tone="danger"
          title={t('suspension.title')}
          message={t('suspension.message', { reason: user.suspensionReason })}
          action={{ label: t('suspension.appeal'), onPress: () => router.push('/contact') }}
        />
      )}
      {user?.role === 'moderator' && user.isProfileComplete && <ModerationRow />}
      {user && <ContributionRows user={user} />}
      <ListGroup>
        <OfflineMapsRow />
        <BackupRow />
      </ListGroup>
      <ListGroup title={t('preferences')}>
        <PreferenceRow
          name="language"
          icon="language"
          label={t('language.title')}
          valueLabel={t(`language.${locale}`)}
          options={options.language}
        />
        <PreferenceRow
          name="units"
          icon="straighten"
          label={t('units.title')}
          options={options.units}
        />
        <PreferenceRow
          name="appearance"
          icon="dark-mode"
          label={t('appearance.title')}
          options={options.appearance}
        />
        {user && <NotificationSettingsRow />}
      </ListGroup>
      {user && <AccountRows email={user.email} />}
      <ListGroup title={t('about')}>
        <ListRow
          icon="description"
          label={t('legal:terms.title')}
          onPress={() => router.push('/terms')}
        />
        <ListRow
          icon="privacy-tip"
          label={t('legal:privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="mail"
          label={t('legal:contact.title')}
          onPress={() => router.push('/contact')}
        />
        <ListRow
          icon="copyright"
          label={t('credits.title')}
          onPress={() => router.push('/credits')}
        />
        <ListRow icon="info" label={t('version')} value={Constants.expoConfig?.version} />
      </ListGroup>
    </Screen>
  );
}
