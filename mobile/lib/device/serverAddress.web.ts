/** The web app talks to the server that served it. */
export const builtInServer: string = window.location.origin;
export const canChangeServer: boolean = false;
