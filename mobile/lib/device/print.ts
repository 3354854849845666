import { printAsync } from "expo-print";

/** iOS draws to the paper's very edge unless it is given these, in points. Android reads the page's own. */
const margins = { top: 18, right: 18, bottom: 18, left: 18 };

/**
 * Opens the print sheet, which can also save a PDF. `html` is a whole page, with users' text escaped
 * and pictures as inline SVG or data: addresses, since iOS prints no local file.
 */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins }).catch((error: { code?: string }) => {
    // iOS reports a sheet that the user closed as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
