import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useAuth } from "@/data/provider";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { account } = useAuth();
  useEffect(() => SplashScreen.hide(), []);

  // An answer that the phone has kept could break the screen again.
  async function startAfresh() {
    account?.cache.client.removeQueries();
    await account?.cache.dropStored();
    await retry();
  }

  return (
    <Screen
      title="Something broke"
      back={false}
      footer={<Button label="Try again" size="lg" onPress={startAfresh} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title="Your sets are safe"
        message="This screen couldn't be shown. Try again, or close Samebar and open it again."
      />
    </Screen>
  );
}
