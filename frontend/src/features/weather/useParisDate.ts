import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getParisToday } from '@/services/getParisToday';

function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(
      checkDate,
      getParisDayStart(addDays(getParisToday(), 1)).getTime() - Date.now(),
    );
    onChange();
  }
  checkDate();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', checkDate);
  return (): void => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns today's date in France, and renders again at Paris midnight. */
export function useParisDate(): string {
  return useSyncExternalStore(subscribeToDate, getParisToday);
}
