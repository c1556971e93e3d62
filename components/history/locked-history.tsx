import Lock from "lucide-react-native/icons/lock";
import { openUpgrade } from "@/components/plans/show-failure";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function LockedHistory(words: { title: string; message: string }) {
  return (
    <EmptyState
      icon={Lock}
      {...words}
      action={<Button label="Unlock full history" onPress={openUpgrade} />}
    />
  );
}
