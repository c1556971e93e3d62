import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { useFollowTimeZone } from "@/components/account/use-follow-time-zone";
import { NotificationBridge } from "@/components/notifications/notification-bridge";
import { Confetti } from "@/components/records/confetti";
import { ResumeSession } from "@/components/session/resume-session";
import { Toasts } from "@/components/ui/toast";
import { useAuth } from "@/data/provider";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { Gate, Guard, useStage } from "./guard";
import { useInter } from "./use-inter";

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const canDrawText = useInter();
  const { status } = useAuth();
  return canDrawText && status !== "loading" ? <Screens /> : null;
}

function Screens() {
  const { alerts } = useServices();
  const stage = useStage();
  useFollowTimeZone();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => alerts.onOpened((path) => router.navigate(path)), [alerts]);

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
      />
      <Guard />
      {stage === "ready" && <NotificationBridge />}
      <Confetti />
      {stage === "ready" && <ResumeSession />}
      <Toasts />
    </ThemeProvider>
  );
}

/** What shows behind two screens while one slides over the other. */
function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
}
