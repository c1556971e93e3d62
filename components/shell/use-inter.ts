import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { FONTS } from "@/constants/theme";

/** Whether text can be drawn: in Inter, or in the system's font if Inter failed to load. */
export function useInter(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.normal]: Inter_400Regular,
    [FONTS.medium]: Inter_500Medium,
    [FONTS.semibold]: Inter_600SemiBold,
    [FONTS.bold]: Inter_700Bold,
    [FONTS.extrabold]: Inter_800ExtraBold,
  });
  return loaded || error !== null;
}
