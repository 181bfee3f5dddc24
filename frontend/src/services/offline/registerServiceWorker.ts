/** A phone app contains its own code, so it needs no service worker. */
export function registerServiceWorker(): void {}
