import { Heebo_400Regular } from "@expo-google-fonts/heebo/400Regular";
import { Heebo_500Medium } from "@expo-google-fonts/heebo/500Medium";

export function loadFonts(): void {
  for (const [family, url] of Object.entries({
    Heebo_400Regular,
    Heebo_500Medium,
  })) {
    const font = new FontFace(family, `url("${url}")`);
    document.fonts.add(font);
    font.load().catch(console.warn);
  }
}

/** A browser redraws text when its font arrives, so no screen waits for it. */
export function useAppFonts(): boolean {
  return true;
}
