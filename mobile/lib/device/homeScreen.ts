/** The app runs in a browser's tab on an iPhone or iPad, and not from its home screen. */
export const inIphoneTab: boolean = false;
