/** A phone has all of the app's code already. */
export async function warmUp(): Promise<void> {}
