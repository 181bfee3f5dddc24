/** A phone app holds its own code, so it needs no service worker. */
export function registerServiceWorker(): void {}
