/** It stays until the next print, since a phone's browser reads it after `print()` has returned. */
let lastFrame: HTMLIFrameElement | undefined;

/** In a browser expo-print ignores the HTML and prints the app's own screen, so the page gets a frame. */
export async function printPage(html: string): Promise<void> {
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement("iframe"));
  // No script in the page may run.
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  // Safari prints nothing from a frame that isn't laid out.
  frame.style.cssText =
    "position: fixed; top: 0; right: 100%; width: 100%; border: 0";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
