import { isRefusal } from "@samebar/core/contract/refusal";
import { router } from "expo-router";
import { toast } from "@/components/ui/toast";

/** Over the current screen, to which a purchase returns. */
export const openUpgrade = () => router.navigate("/upgrade");

/** For an action that a free limit can refuse. */
export function showFailure(error: unknown): void {
  if (isRefusal(error, "upgrade_needed")) openUpgrade();
  else toast.error(error);
}
