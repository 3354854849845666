// Stands in for expo-keep-awake's native module, with the rules of its Android half.
const tags = new Set();

/** A test takes `window` away, or replaces it, as Android does with the app's. */
export const display = { window: { keptOn: false } };

export default {
  async activate(tag) {
    if (!display.window) throw new Error("There is no activity.");
    if (tags.size === 0) display.window.keptOn = true;
    tags.add(tag);
  },
  async deactivate(tag) {
    if (!display.window) throw new Error("There is no activity.");
    if (tags.delete(tag) && tags.size === 0) display.window.keptOn = false;
  },
};
