/** An iPad calls itself a Mac, but no Mac has a touch screen. */
export const onIphone: boolean =
  /iPhone|iPad|iPod/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1);
