import { createPlaceChecklist } from '@vadrouille/domain/checklists/checklist';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { checkChecklistLimit } from '@/features/checklists/checkChecklistLimit';
import { addChecklist, usePlaceChecklist } from '@/features/checklists/checklistsStore';
import type { PlaceAction } from '@/features/places/placeAction';
import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

function openChecklist(checklistId: string): void {
  router.dismissTo({
    pathname: '/plan',
    params: { segment: 'checklists', checklist: checklistId },
  });
}

/** Creates the checklist of `place`, or opens it when it exists. */
export function usePlanAction(place: PlaceSummary): PlaceAction {
  const { t } = useTranslation('checklists');
  const checklistId = usePlaceChecklist(place.id)?.id;

  function createChecklist(): void {
    if (!checkChecklistLimit()) return;
    const checklist = createPlaceChecklist(place, createUuid);
    addChecklist(checklist);
    showToast({ message: t('created', { count: checklist.items.length }) });
  }

  return checklistId
    ? { id: 'plan', label: t('view'), icon: 'checklist', onPress: () => openChecklist(checklistId) }
    : { id: 'plan', label: t('addToPlan'), icon: 'playlist-add', onPress: createChecklist };
}
