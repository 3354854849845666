// It has to listen before the router does.
import "./browserBack";

// The content policy forbids eval, which zod would otherwise try.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

window.addEventListener("load", () => {
  // Both exist only on HTTPS and localhost.
  if (!window.isSecureContext) return;
  void navigator.storage.persist();
  if (!__DEV__)
    navigator.serviceWorker.register("/app/sw.js").catch(console.warn);
});
