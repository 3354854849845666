import { onIphone } from "./iphone.web";

const fromHomeScreen =
  (navigator as { standalone?: boolean }).standalone === true ||
  matchMedia("(display-mode: standalone)").matches;

export const inIphoneTab: boolean = onIphone && !fromHomeScreen;
