import { subscribeToBrowserWatch } from './browserWatch.web';
import type { WatchOptions } from './locationProvider';

let unsubscribe: (() => void) | undefined;

export async function startPositionWatch({ onFix }: WatchOptions): Promise<void> {
  unsubscribe?.();
  unsubscribe = subscribeToBrowserWatch({ onFix });
}

export async function stopPositionWatch(): Promise<void> {
  unsubscribe?.();
}
