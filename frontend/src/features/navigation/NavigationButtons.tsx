import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { EmergencySheet } from '@/features/emergency/EmergencySheet';
import { spacing } from '@/theme/metrics';

import { useNavigationSession } from './session/useNavigationSession';

interface NavigationButtonsProps {
  isMuted: boolean;
  isFollowing: boolean;
  onRecenter: () => void;
}

export function NavigationButtons({
  isMuted,
  isFollowing,
  onRecenter,
}: NavigationButtonsProps): ReactElement {
  const { t } = useTranslation(['navigation', 'emergency']);
  const session = useNavigationSession();
  const [isEmergencyOpen, setIsEmergencyOpen] = useState(false);
  return (
    <View style={styles.buttons}>
      <IconButton
        variant="surface"
        icon={isMuted ? 'volume-off' : 'volume-up'}
        label={t(isMuted ? 'unmute' : 'mute')}
        onPress={() => session.setMuted(!isMuted)}
      />
      <IconButton
        variant={isFollowing ? 'surface' : 'primary'}
        icon={isFollowing ? 'my-location' : 'location-searching'}
        label={t('recenter')}
        onPress={onRecenter}
      />
      <IconButton
        variant="surface"
        icon="sos"
        color="danger"
        label={t('emergency:title')}
        onPress={() => setIsEmergencyOpen(true)}
      />
      {isEmergencyOpen && <EmergencySheet onClose={() => setIsEmergencyOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, pointerEvents: 'box-none' } });
