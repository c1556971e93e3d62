import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/hooks/use-services";

/** Whether this phone shows our notifications. It can change while the member is in the system's settings. */
export function usePermission() {
  const { alerts, device } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => alerts.permission(),
    staleTime: 0,
  });
  useEffect(() => device.onForeground(() => void refetch()), [device, refetch]);

  async function request(): Promise<void> {
    await alerts.requestPermission();
    await refetch();
  }
  return { permission, request };
}
