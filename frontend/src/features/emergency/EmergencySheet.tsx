import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PreciseLocationBanner } from '@/features/location/PreciseLocationBanner';
import { usePermissionAction } from '@/features/location/usePermissionAction';
import { useLocationAccess } from '@/services/location/useLocationAccess';

import { PositionCard } from './PositionCard';
import { useEmergencyFix } from './useEmergencyFix';

const EMERGENCY_CALL_URL = 'tel:112';

export function EmergencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('emergency');
  const { fix, status, requestFix } = useEmergencyFix();
  const { isApproximate } = useLocationAccess();
  const permissionAction = usePermissionAction(requestFix);
  const { mutate: openDialer, isError } = useMutation({
    mutationFn: () => Linking.openURL(EMERGENCY_CALL_URL),
  });

  const footer = (
    <>
      {isError && <Banner tone="danger" message={t('callFailed')} />}
      <Button variant="danger" icon="call" label={t('call')} onPress={openDialer} />
    </>
  );
  return (
    <Sheet visible title={t('title')} onClose={onClose} footer={footer}>
      {isApproximate && <PreciseLocationBanner purpose="emergency" />}
      {fix ? (
        <PositionCard fix={fix} />
      ) : (
        <Banner
          tone={status === 'locating' ? 'info' : 'warning'}
          icon={status === 'denied' ? 'location-off' : 'gps-not-fixed'}
          message={t(status)}
          action={status === 'denied' ? permissionAction : undefined}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('advice')}
      </Text>
    </Sheet>
  );
}
