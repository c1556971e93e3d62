import type { PlannedSet } from "@samebar/core/session/next-set";
import { setKey } from "@samebar/core/session/set";
import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { useSettling } from "@/hooks/use-settling";
import { cn } from "@/lib/cn";
import { useLogSet } from "../use-log-set";

interface TickForButtonProps {
  name: string;
  set: PlannedSet;
  /** For a set that has no weight yet. */
  onOpen: (userId: string) => void;
}

/** Logs the next set of a crewmate who allows it, as planned. */
export function TickForButton({ name, set, onOpen }: TickForButtonProps) {
  const logSet = useLogSet();
  const settling = useSettling(setKey(set));
  const { weightKg, reps, userId } = set;
  return (
    <Pressable
      role="button"
      aria-label={`Log a set for ${name}`}
      disabled={settling}
      onPress={() =>
        weightKg === null ? onOpen(userId) : logSet(set, { actualKg: weightKg, reps })
      }
      className={cn(
        "-ml-2 mr-1 h-11 w-11 items-center justify-center active:opacity-70",
        settling && "opacity-40",
      )}
    >
      <View className="h-9 w-9 items-center justify-center rounded-full border border-outline">
        <Icon as={Check} size={18} />
      </View>
    </Pressable>
  );
}
