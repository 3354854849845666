/** On a phone, Back goes through the router, which can be asked to wait. */
export function useBrowserBack(_held: boolean, _onBack: () => void): void {}
