import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

self.importScripts("reminder-taps.js");

// The build puts the list of files here. A new version takes over once every tab of the old one has closed.
precacheAndRoute(self.appFiles);
registerRoute(new NavigationRoute(createHandlerBoundToURL("cached.html")));

// The page of a first visit can go offline without being reloaded.
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
);
