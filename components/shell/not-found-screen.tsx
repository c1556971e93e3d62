import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function NotFoundScreen() {
  return (
    <Screen
      title="Not found"
      footer={<Button label="Go to Home" size="lg" onPress={() => router.dismissTo("/")} />}
    >
      <EmptyState
        icon={Unlink}
        title="This link leads nowhere"
        message="It may have been cut short. Ask for it again, or carry on from Home."
      />
    </Screen>
  );
}
