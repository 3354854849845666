import { Heebo_400Regular } from "@expo-google-fonts/heebo/400Regular";
import { Heebo_500Medium } from "@expo-google-fonts/heebo/500Medium";
import { useFonts } from "expo-font";

/** True once the fonts are in, or have failed and the system's will do. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ Heebo_400Regular, Heebo_500Medium });
  return loaded || error !== null;
}
