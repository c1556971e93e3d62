import { useQuery } from "@tanstack/react-query";
import { useAccount } from "./provider";

/** Remembers a member's "No thanks" on this phone. `mayOffer` is false until that has been read. */
export function useDeclinable(offer: "passkey" | "notification") {
  const { storage, cache } = useAccount();
  const key = `${offer}-offer-declined`;
  const { data: declined } = useQuery({ queryKey: [key], queryFn: () => storage.getItem(key) });

  function decline(): void {
    cache.client.setQueryData([key], "yes");
    // On a full phone the offer comes back.
    storage.setItem(key, "yes").catch(() => undefined);
  }

  return { mayOffer: declined === null, decline };
}
