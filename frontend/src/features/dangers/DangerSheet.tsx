import type { Danger } from '@vadrouille/domain/dangers/danger';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { openPlace } from '@/features/places/placeNavigation';
import { useSessionUser } from '@/services/session/session';

import { DangerDetails } from './DangerDetails';
import { useDangerTitle } from './dangerText';
import { ResolveButton } from './ResolveButton';

interface DangerSheetProps {
  danger: Danger;
  trail?: Trail;
  hasPlaceLink?: boolean;
  onClose: () => void;
}

export function DangerSheet({
  danger,
  trail,
  hasPlaceLink = false,
  onClose,
}: DangerSheetProps): ReactElement {
  const { t } = useTranslation('dangers');
  const isFocused = useIsFocused();
  const title = useDangerTitle(danger, trail);
  const isModerator = useSessionUser()?.role === 'moderator';

  function showPlace(): void {
    onClose();
    openPlace(danger.placeId);
  }

  return (
    <Sheet visible={isFocused} title={title} onClose={onClose}>
      <DangerDetails danger={danger} />
      {hasPlaceLink && !danger.isOnRoute && (
        <Button label={t('openPlace', { name: danger.placeName })} onPress={showPlace} />
      )}
      {(danger.isOwn || isModerator) && <ResolveButton dangerId={danger.id} />}
    </Sheet>
  );
}
