/** Makes every write fail as it does when the browser's storage is full. Returns the way to free space. */
export async function fillStorage(page) {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("", "QuotaExceededError");
    };
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
  });
  return () => page.evaluate(() => void window.freeSpace());
}

/** Resolves once the app's writes so far are stored. A test can leave a page sooner after a tap than a person can. */
export function writesFinished(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await result(indexedDB.open("toolbox"));
    // A read waits for every write that began before it.
    await result(
      database.transaction("entries").objectStore("entries").get(""),
    );
    database.close();
  });
}
