import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/use-services";
import type { KeyValueStore } from "@/platform/storage";

/** The code from a referral link waits here while its new member signs up. */
const KEY = "referral-code";

// On a full phone the code can still be typed.
export const keepLinkedCode = (storage: KeyValueStore, code: string) =>
  void storage.setItem(KEY, code).catch(() => undefined);

export const forgetLinkedCode = (storage: KeyValueStore) => void storage.removeItem(KEY);

/** Undefined while it is being read, and null without one. */
export function useLinkedCode() {
  const { storage } = useServices();
  return useQuery({ queryKey: [KEY], queryFn: () => storage.getItem(KEY), gcTime: 0 }).data;
}
