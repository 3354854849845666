/** Holds back the app's service worker until `cacheApp`. Filling its cache is costly, and most tests never go offline. */
export function postponeCaching(context) {
  return context.addInitScript(() => {
    if (!window.ServiceWorkerContainer) return;
    const { register } = ServiceWorkerContainer.prototype;
    ServiceWorkerContainer.prototype.register = async function (...args) {
      if (!localStorage.mayCache)
        await new Promise((resolve) => addEventListener("may-cache", resolve));
      return register.apply(this, args);
    };
  });
}

/** Resolves once the service worker has cached the app and serves `page`. */
export async function cacheApp(page) {
  await page.evaluate(async () => {
    localStorage.mayCache = "yes";
    dispatchEvent(new Event("may-cache"));
    await navigator.serviceWorker.ready;
  });
  // A page that began loading as the worker took over is never claimed by it.
  await page
    .waitForFunction(() => navigator.serviceWorker.controller, null, {
      timeout: 5000,
    })
    .catch(() => page.reload());
}
