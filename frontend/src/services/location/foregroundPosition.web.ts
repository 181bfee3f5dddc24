import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';

import { subscribeToBrowserWatch } from './browserWatch.web';
import type { PositionListener, PositionOptions } from './locationProvider';

/** A browser that confirms an unchanged position repeats its first timestamp. */
function stampFix(fix: PositionFix): PositionFix {
  return { ...fix, timestampMs: Date.now() };
}

export function getCurrentPosition({ timeoutMs }: PositionOptions): Promise<PositionFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  return new Promise<PositionFix>((resolve, reject) => {
    const timeoutError = new Error(`No position fix within timeoutMs (${timeoutMs})`);
    timer = setTimeout(() => reject(timeoutError), timeoutMs);
    unsubscribe = subscribeToBrowserWatch({
      onFix: (fix) => resolve(stampFix(fix)),
      onError: ({ code }) => reject(new Error(`Geolocation failed with code ${code}`)),
    });
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe?.();
  });
}

/** A browser's compass needs a permission of its own, so the heading is that of travel only. */
export function subscribeToPosition({ onFix }: PositionListener): () => void {
  return subscribeToBrowserWatch({ onFix: (fix) => onFix(stampFix(fix)) });
}
