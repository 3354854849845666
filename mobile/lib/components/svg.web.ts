// The browser's own elements, for a drawing that needs only plain attributes. They are drawn several
// times as fast as react-native-svg's, which Home then doesn't have to load.
export const Svg = "svg";
export const Path = "path";
