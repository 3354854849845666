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
