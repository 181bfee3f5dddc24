import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type DayPeriod, getDayPeriod } from '@/theme/gradients';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return (): void => subscription.remove();
}

/** Read again on return to the foreground, since a tab can stay mounted for days. */
export function useDayPeriod(): DayPeriod {
  return useSyncExternalStore(subscribeToAppState, () => getDayPeriod(new Date()));
}
