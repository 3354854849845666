import { printAsync } from "expo-print";

/**
 * Opens the print sheet, which can also save a PDF. `html` is a whole page, with users' text escaped
 * and pictures as inline SVG or data: addresses, since iOS prints no local file.
 */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports a sheet that the user closed as an error.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
