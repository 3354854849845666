export const pressFade = {
  transitionProperty: "background-color",
  transitionDuration: "100ms",
  userSelect: "none",
};
