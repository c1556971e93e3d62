import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen
      title="Something broke"
      back={false}
      footer={<Button label="Try again" size="lg" onPress={retry} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title="Your sets are safe"
        message="This screen couldn't be shown. Try again, or close Samebar and open it again."
      />
    </Screen>
  );
}
