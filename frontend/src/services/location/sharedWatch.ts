import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';

import type { AppServices } from '../ServicesContext';
import type { WatchOptions } from './locationProvider';
import { getPositionSource } from './positionSource';

type WatchClient = 'navigation' | 'recording';

/** Lets guidance and recording use the device's single background position watch together. */
interface SharedWatch {
  /** Starts or updates the watch. After a rejection, `client` stays attached until it detaches. */
  attachClient(client: WatchClient, options: WatchOptions): Promise<void>;
  /** Stops the watch unless another client is attached. */
  detachClient(client: WatchClient): Promise<void>;
}

function createSharedWatch(services: AppServices): SharedWatch {
  const { locationProvider } = services;
  const optionsByClient = new Map<WatchClient, WatchOptions>();

  function dispatchFix(fix: PositionFix): void {
    getPositionSource(services).recordFix(fix);
    // The fix that ends a navigation also pauses its recording, which must receive it first.
    optionsByClient.get('recording')?.onFix(fix);
    optionsByClient.get('navigation')?.onFix(fix);
  }

  function updateWatch(): Promise<void> {
    const options = optionsByClient.get('navigation') ?? optionsByClient.get('recording');
    return options
      ? locationProvider.startPositionWatch({ ...options, onFix: dispatchFix })
      : locationProvider.stopPositionWatch();
  }

  return {
    attachClient(client, options): Promise<void> {
      optionsByClient.set(client, options);
      return updateWatch();
    },
    async detachClient(client): Promise<void> {
      const wasAttached = optionsByClient.delete(client);
      if (optionsByClient.size === 0) return updateWatch();
      // The watch goes on with its previous options, and the other client retries by itself.
      if (wasAttached) await updateWatch().catch(() => undefined);
    },
  };
}

const watchesByServices = new WeakMap<AppServices, SharedWatch>();

export function getSharedWatch(services: AppServices): SharedWatch {
  const watch = watchesByServices.get(services) ?? createSharedWatch(services);
  watchesByServices.set(services, watch);
  return watch;
}
