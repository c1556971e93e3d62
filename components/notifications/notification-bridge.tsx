import { notificationsApi } from "@samebar/core/notifications/contract";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/data/provider";
import { useServices } from "@/hooks/use-services";
import { usePermission } from "./use-permission";

/**
 * Gives the server this phone's push token once notifications are allowed. As a query it runs
 * again with every new connection, which covers a start offline and a token that has changed.
 */
export function NotificationBridge() {
  const { notifier } = useServices();
  const { api } = useAccount();
  const { permission } = usePermission();
  useQuery({
    queryKey: ["push-token"],
    enabled: permission === "granted",
    async queryFn() {
      const token = (await notifier?.register()) ?? null;
      if (token) await api(notificationsApi.register, { body: { token } });
      return token;
    },
  });
  return null;
}
