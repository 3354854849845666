/** Sites refuse to be framed, so on the web an article opens in a new tab. */
export const InAppBrowser = undefined;
