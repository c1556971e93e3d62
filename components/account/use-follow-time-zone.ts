import { accountApi } from "@samebar/core/account/contract";
import { useEffect } from "react";
import { useAuth } from "@/data/provider";
import { useServices } from "@/hooks/use-services";

/** Keeps the member's weeks and months on the clock of the phone that connected last. */
export function useFollowTimeZone(): void {
  const { device } = useServices();
  const { account } = useAuth();

  useEffect(() => {
    if (!account) return;
    const follow = (connected: boolean) => {
      const timeZone = device.timeZone();
      if (!connected || timeZone === account.me.getState().timeZone) return;
      // A failure is made good at the next connection, which every return to the app brings.
      account.api(accountApi.update, { body: { timeZone } }).catch(() => undefined);
    };
    follow(account.socket.connected.getState());
    return account.socket.connected.subscribe(follow);
  }, [account, device]);
}
