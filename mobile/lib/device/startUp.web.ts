// It has to listen before the router does.
import "./browserBack";

// The content policy forbids eval, which zod would otherwise try.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

const retryMs = 15_000;

/** One lost request fails the whole download, and the browser doesn't try again by itself. */
function cacheApp(): void {
  const register = (): void =>
    void navigator.serviceWorker.register("/app/sw.js").catch(console.warn);
  register();
  const retries = setInterval(register, retryMs);
  void navigator.serviceWorker.ready.then(() => clearInterval(retries));
}

window.addEventListener("load", () => {
  // Both exist only on HTTPS and localhost.
  if (!window.isSecureContext) return;
  // Safari can lack either even there.
  navigator.storage?.persist?.().catch(console.warn);
  if (!__DEV__ && "serviceWorker" in navigator) cacheApp();
});
