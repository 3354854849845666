// Android delivers gestures only inside one of these.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
