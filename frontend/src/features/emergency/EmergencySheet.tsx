import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { openAppSettings } from '@/services/openAppSettings';

import { PositionCard } from './PositionCard';
import { useEmergencyFix } from './useEmergencyFix';

const EMERGENCY_CALL_URL = 'tel:112';

export function EmergencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['emergency', 'common']);
  const { fix, status } = useEmergencyFix();
  const { mutate: openDialer, isError } = useMutation({
    mutationFn: () => Linking.openURL(EMERGENCY_CALL_URL),
  });
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void openAppSettings(),
  };

  const footer = (
    <>
      {isError && <Banner tone="danger" message={t('callFailed')} />}
      <Button variant="danger" icon="call" label={t('call')} onPress={openDialer} />
    </>
  );
  return (
    <Sheet visible title={t('title')} onClose={onClose} footer={footer}>
      {fix ? (
        <PositionCard fix={fix} />
      ) : (
        <Banner
          tone={status === 'locating' ? 'info' : 'warning'}
          icon={status === 'denied' ? 'location-off' : 'gps-not-fixed'}
          message={t(status)}
          action={status === 'denied' ? settingsAction : undefined}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('advice')}
      </Text>
    </Sheet>
  );
}
