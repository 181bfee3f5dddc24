import { createPlaceChecklist } from '@vadrouille/domain/checklists/checklist';
import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createUuid } from '@/services/createUuid';
import { showToast } from '@/services/toasts';

import { checkChecklistLimit } from '../checkChecklistLimit';
import {
  addChecklist,
  deleteChecklist,
  findPlaceChecklist,
  setChecklistDate,
} from '../checklistsStore';
import type { DatedPlan } from './datedPlan';
import { usePlanText } from './usePlanText';

/** Returns a function that moves the date of `plan` to the checklist of `place`, new or existing. */
export function useApplyPlanB(plan: DatedPlan): (place: SavedPlace) => void {
  const { t } = useTranslation(['planning', 'common']);
  const { formatWeekday } = usePlanText();

  return (place) => {
    const existingChecklist = findPlaceChecklist(place.id);
    if (!existingChecklist && !checkChecklistLimit()) return;
    const target = existingChecklist ?? createPlaceChecklist(place, createUuid);

    function undoPlanB(): void {
      if (existingChecklist) setChecklistDate(target.id, target.date);
      else deleteChecklist(target.id);
      setChecklistDate(plan.id, plan.date);
    }

    addChecklist(target);
    setChecklistDate(target.id, plan.date);
    setChecklistDate(plan.id, null);
    router.setParams({ checklist: target.id });
    showToast({
      message: t('planB.applied', { name: place.name, weekday: formatWeekday(plan.date) }),
      action: { label: t('common:actions.undo'), onPress: undoPlanB },
    });
  };
}
