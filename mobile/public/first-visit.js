// Starts the app in a browser that has no copy of it yet, and shows how the download is going.
// A script element reports no progress, so each script is first fetched into the browser's cache.
(async () => {
  const scripts = JSON.parse(document.currentScript.dataset.scripts);
  const total = scripts.reduce((sum, { bytes }) => sum + bytes, 0);
  const bar = document.querySelector("#first-visit progress");
  const words = document.querySelector("#first-visit p");

  async function download() {
    let received = 0;
    for (const { url } of scripts) {
      const reply = await fetch(url);
      // The app was updated since this page was sent.
      if (reply.status === 404) setTimeout(() => location.reload(), 2000);
      if (!reply.ok) return false;
      const reader = reply.body.getReader();
      for (let piece; !(piece = await reader.read()).done;) {
        received += piece.value.length;
        bar.value = received / total;
        words.textContent = `Downloading part 1 of 2: ${Math.floor(100 * bar.value)}%`;
      }
    }
    return true;
  }

  while (!(await download().catch(() => false))) {
    words.textContent = "The download stopped. Trying again…";
    await new Promise((resolve) => setTimeout(resolve, 3000));
  }
  for (const { url } of scripts)
    document.head.append(
      Object.assign(document.createElement("script"), {
        src: url,
        async: false,
      }),
    );
})();
