import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme, rem } from "nativewind";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { Platform, useColorScheme, useWindowDimensions } from "react-native";
import { mostGrowth } from "@/components/ui/text";
import { ThemedView } from "@/components/ui/themed-view";
import { toast } from "@/components/ui/toast";
import { PALETTES, REM, type Scheme } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { ThemeContext, type ThemePreference } from "@/hooks/use-theme";

const STORAGE_KEY = "theme";

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [preference, setPreference] = useState<ThemePreference>();
  const systemScheme: Scheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = !preference || preference === "system" ? systemScheme : preference;

  useEffect(() => {
    void storage
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setPreference(stored === "dark" || stored === "light" ? stored : "system"));
  }, [storage]);

  // The system's own pickers, share sheet and window follow the choice too.
  useEffect(() => preference && colorScheme.set(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  // What is sized in rem makes room for larger text, as it does by itself in a browser.
  const { fontScale } = useWindowDimensions();
  useEffect(() => {
    if (Platform.OS !== "web") rem.set(REM * Math.min(fontScale, mostGrowth("body")));
  }, [fontScale]);

  const theme = useMemo(
    () =>
      preference && {
        scheme,
        colors: PALETTES[scheme],
        preference,
        setPreference: (chosen: ThemePreference) => {
          setPreference(chosen);
          storage
            .setItem(STORAGE_KEY, chosen)
            .catch(() => toast.error("Couldn't save the theme. Free some space on this phone."));
        },
      },
    [preference, scheme, storage],
  );

  if (!theme) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemedView>{children}</ThemedView>
    </ThemeContext>
  );
}
