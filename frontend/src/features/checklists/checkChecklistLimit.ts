import { CHECKLIST_MAX_COUNT } from '@vadrouille/domain/checklists/limits';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/services/toasts';

import { checklistsStore } from './checklistsStore';

/** Returns whether another checklist may be created, and tells the user when it may not. */
export function checkChecklistLimit(): boolean {
  if (checklistsStore.getState().checklists.length < CHECKLIST_MAX_COUNT) return true;
  showToast({
    tone: 'error',
    message: i18n.t('checklists:limitReached', { limit: CHECKLIST_MAX_COUNT }),
  });
  return false;
}
