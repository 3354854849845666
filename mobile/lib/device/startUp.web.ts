// It has to listen before the router does.
import "./browserBack";
import { loadFonts } from "./fonts.web";

// The content policy forbids eval, which zod would otherwise try.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

// A host of plain files may link to the page by its file's name, which is no screen's address.
if (location.pathname === "/app/index.html")
  history.replaceState(null, "", "/app/");

// At some paths `web-folder` puts the screens a level below the files, and links lead to the files.
const routerBase = process.env.EXPO_BASE_URL ?? "";
if (!location.pathname.startsWith(routerBase)) {
  const address = new URL(location.href);
  address.pathname = routerBase + address.pathname.replace("/app/", "/");
  history.replaceState(null, "", address);
}

// A request from the script's top level would have Chrome parse all of it again whenever its
// developer tools are listening.
queueMicrotask(loadFonts);

// It exists only on HTTPS and localhost, and Safari can lack it even there.
navigator.storage?.persist?.().catch(console.warn);
