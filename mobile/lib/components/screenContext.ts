import { createContext } from "react";

// The root layout fills these in, so that the kit needs no router.

/** What a header's Back does. */
export const BackAction = createContext<() => void>(() => {});

/** False while another screen covers this one. */
export const InFront = createContext(true);

/** Runs a redraw now or, while another screen covers this one, once when it is back in front. */
export const WhenInFront = createContext((redraw: () => void) => redraw());
