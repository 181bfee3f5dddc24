import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { EmergencySheet } from '@/features/emergency/EmergencySheet';
import { useNavigationSession } from '@/features/navigation/session/useNavigationSession';
import { ReportDangerButton } from '@/features/reports/ReportDangerButton';
import { findWalk } from '@/services/walks/walksStore';
import { spacing } from '@/theme/metrics';

import { RecordButton } from './RecordingControls';

interface NavigationButtonsProps {
  plan: NavigationPlan;
  isMuted: boolean;
}

export function NavigationButtons({ plan, isMuted }: NavigationButtonsProps): ReactElement {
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
        variant="surface"
        icon="sos"
        color="danger"
        label={t('emergency:title')}
        onPress={() => setIsEmergencyOpen(true)}
      />
      {/* A report belongs to a place of the catalogue. */}
      {!findWalk(plan.destination.placeId) && <ReportDangerButton plan={plan} />}
      <RecordButton plan={plan} />
      {isEmergencyOpen && <EmergencySheet onClose={() => setIsEmergencyOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, pointerEvents: 'box-none' } });
