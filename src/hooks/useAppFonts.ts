import { BebasNeue_400Regular } from "@expo-google-fonts/bebas-neue/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { useFonts } from "expo-font";

/** Whether text can be drawn. If the fonts fail to load, the system's take their place. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    BebasNeue_400Regular,
    Inter_400Regular,
    Inter_600SemiBold,
    JetBrainsMono_500Medium,
  });
  return loaded || error !== null;
}
