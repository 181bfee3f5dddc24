/** Precaches the web build once the page has loaded. See `scripts/build-web.mjs`. */
export function registerServiceWorker(): void {
  // Browsers expose it only on HTTPS origins and localhost.
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    // A browser that blocks storage rejects it. The app still works online.
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  });
}
