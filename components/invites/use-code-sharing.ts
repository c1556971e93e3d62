import { toast } from "@/components/ui/toast";
import { useServices } from "@/hooks/use-services";

/** Passes on an invite's or a referral's code, and says how that went. */
export function useCodeSharing() {
  const { sharing } = useServices();
  return {
    copy: (code: string) =>
      sharing.copy(code).then(() => toast.success("Code copied"), toast.error),
    share: (message: string) => sharing.share(message).catch(toast.error),
  };
}
