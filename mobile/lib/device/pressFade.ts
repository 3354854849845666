/** Phones switch the colour at once, which keeps animation work out of a tap. */
export const pressFade = {};
