/** `robotics-toolbox web-folder` marks its pages, because a host of plain files has no API. */
export const canChangeServer: boolean =
  document.querySelector("meta[name=web-folder]") !== null;

/** Otherwise the web app talks to the server that served it. */
export const builtInServer: string = canChangeServer
  ? ""
  : window.location.origin;
