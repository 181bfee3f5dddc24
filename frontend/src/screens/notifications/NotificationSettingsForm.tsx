import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useUserLocation } from '@/features/location/useUserLocation';
import { describeChannel } from '@/features/notifications/describeNotification';
import { useSettingsQuery } from '@/features/notifications/notificationQueries';
import { useLocale } from '@/i18n/useLocale';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/services/notifications/systemNotifications';
import { radii } from '@/theme/metrics';

import { KindSwitch } from './KindSwitch';
import { PermissionBanner } from './PermissionBanner';

const ACTIVITY_KINDS = ['submission', 'moderation', 'reply', 'challenge'] as const;

export function NotificationSettingsForm(): ReactElement {
  const { t } = useTranslation('notifications');
  const locale = useLocale();
  const { data: settings, error, refetch } = useSettingsQuery();
  const { status, requestLocation } = useUserLocation();
  const { canAskAgain } = useLocationAccess();
  const locationStatus = status === 'denied' && canAskAgain ? 'undetermined' : status;
  const permissionQuery = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: getNotificationPermission,
    staleTime: 0,
  });

  async function requestNotifications(): Promise<void> {
    await requestNotificationPermission(describeChannel('danger', locale));
    await permissionQuery.refetch();
  }

  async function requestMissingPermissions(): Promise<void> {
    if (locationStatus === 'undetermined' || locationStatus === 'checking') await requestLocation();
    if (permissionQuery.data === 'undetermined') await requestNotifications();
  }

  if (!settings) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonGroup>
        <Skeleton height={120} radius={radii.lg} />
        <Skeleton height={320} radius={radii.lg} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <ListGroup title={t('settings.safety')}>
        <KindSwitch
          kind="danger"
          savedValue={settings.danger}
          onEnable={() => void requestMissingPermissions()}
        />
      </ListGroup>
      {settings.danger && (
        <PermissionBanner
          status={locationStatus}
          icon="location-off"
          message={t('settings.needsLocation')}
          onRequest={() => void requestLocation()}
        />
      )}
      <Banner
        tone="info"
        icon="schedule"
        title={t('settings.delayTitle')}
        message={t(Platform.OS === 'web' ? 'settings.delayWeb' : 'settings.delayPhone')}
      />
      <PermissionBanner
        status={permissionQuery.data}
        icon="notifications-off"
        message={t('settings.needsPermission')}
        onRequest={() => void requestNotifications()}
      />
      <ListGroup title={t('settings.activity')}>
        {ACTIVITY_KINDS.map((kind) => (
          <KindSwitch key={kind} kind={kind} savedValue={settings[kind]} />
        ))}
      </ListGroup>
    </>
  );
}
