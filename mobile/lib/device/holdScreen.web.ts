/** A browser's Back belongs to the browser. */
export function useHoldScreen(): void {}
