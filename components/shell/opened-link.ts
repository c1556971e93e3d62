import { useEffect, useState } from "react";
import { useServices } from "@/hooks/use-services";

export const LINK_KEY = "opened-link";

/** The link that waits until its opener has signed in, if there is one. */
export function useOpenedLink(): string | null {
  const { storage } = useServices();
  const [link, setLink] = useState<string | null>(null);
  useEffect(() => void storage.getItem(LINK_KEY).then(setLink), [storage]);
  return link;
}
