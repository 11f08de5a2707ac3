/** Installs the service worker of a web export. The development server has none to install. */
export function enableOfflineStart(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch((error: unknown) => {
    console.info('The service worker was not registered.', error);
  });
}
