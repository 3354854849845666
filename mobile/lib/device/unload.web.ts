/** Makes the browser ask before it closes or reloads the tab, until the returned function is called. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}

/** React remembers that a part of the app failed to load, until the page is loaded again. */
export const reloadPage = (): void => window.location.reload();
