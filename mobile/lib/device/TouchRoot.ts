// Android delivers gestures only inside one of these.
export { GestureHandlerRootView as TouchRoot } from "react-native-gesture-handler";
