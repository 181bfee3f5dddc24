import { addDays, getParisDate, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getToday(): string {
  return getParisDate(new Date());
}

function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, getParisDayStart(addDays(getToday(), 1)).getTime() - Date.now());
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

/** Returns today's date in France, whatever the device's time zone. */
export function useParisDate(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
