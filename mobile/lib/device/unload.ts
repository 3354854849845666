/** A phone app has no tab to close or reload. */
export function askBeforeUnload(): (() => void) | undefined {
  return undefined;
}

export const reloadPage: (() => void) | undefined = undefined;
