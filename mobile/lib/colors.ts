export type Shades = { rest: string; pressed: string; disabled: string };

export const colors = {
  page: "#1f1f1f",
  surface: { rest: "#292929", pressed: "#424242", disabled: "#292929" },
  neutral: { rest: "#424242", pressed: "#585858", disabled: "#2d2d2d" },
  accent: { rest: "#b59aff", pressed: "#bbaaf0", disabled: "#564b75" },
  danger: { rest: "#b13b3b", pressed: "#ab5858", disabled: "#563333" },
  clear: { rest: "transparent", pressed: "#424242", disabled: "transparent" },
  text: {
    strong: "#e0e0e0",
    body: "#b8b8b8",
    placeholder: "#9a9a9a",
    error: "#f08a8a",
    white: "#ffffff",
  },
  good: "#44ca6c",
  stale: "#f5c518",
  red: { light: "#d0a2a2", deep: "#793f3f" },
  blue: { light: "#a2a7d0", deep: "#364077" },
  zone: {
    green: "#3ee679",
    yellow: "#ffc94d",
    blue: "#1da3f6",
    purple: "#b59aff",
    red: "#f08a8a",
    grey: "#9a9a9a",
  },
  scrim: "#000000a0",
} as const;

export const fonts = {
  regular: "Heebo_400Regular",
  medium: "Heebo_500Medium",
} as const;
export const radius = { control: 7, card: 10, badge: 4, pill: 999 } as const;
export const space = {
  label: 7,
  buttons: 10,
  groups: 14,
  pageX: 26,
  pageY: 16,
} as const;
export const widths = { main: 450, form: 550, list: 800 } as const;
export const touchSize = 44;
