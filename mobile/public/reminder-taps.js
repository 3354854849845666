// Part of the service worker: a tap on a reminder brings the app to the front, or opens it.
// An open app stays on its screen, since a match may be running there.
async function showApp() {
  const { scope } = self.registration;
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const app = windows.find(({ url }) => `${url}/`.startsWith(scope));
  await (app ? app.focus() : self.clients.openWindow(scope));
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(showApp());
});
