import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useIsForeground } from './useIsForeground';

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser releases the wake lock of a hidden page, so each return to the foreground takes one. */
export function KeepAwake(): ReactElement | null {
  return useIsForeground() ? <WakeLock /> : null;
}
