/** Makes the browser ask before it closes or reloads the tab, until the returned function is called. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
