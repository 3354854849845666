export { View as TouchRoot } from "react-native";
