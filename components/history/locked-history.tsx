import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function LockedHistory(words: { title: string; message: string }) {
  return (
    <EmptyState
      icon={Lock}
      {...words}
      action={<Button label="Unlock full history" onPress={() => router.push("/upgrade")} />}
    />
  );
}
