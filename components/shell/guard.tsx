import { router, useGlobalSearchParams, usePathname, useSegments } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { useAuth } from "@/data/provider";
import { useServices } from "@/hooks/use-services";
import type { KeyValueStore } from "@/platform/storage";
import { detourFrom, isWorthReturningTo, type Stage } from "./access";
import { LINK_KEY } from "./opened-link";

export function useStage(): Stage {
  const { account, hasProfile } = useAuth();
  if (!account) return "signed-out";
  return hasProfile ? "ready" : "no-profile";
}

/** Wraps every screen, so that none renders for someone who may not see it, even for a frame. */
export function Gate({ route, children }: { route: string; children: ReactNode }) {
  return detourFrom(route, useStage()) === null ? children : null;
}

/**
 * Leads away from a screen that may not be shown. The link that was opened is stored, and is
 * opened on reaching Home, however many steps and restarts lie between.
 */
export function Guard() {
  const { storage } = useServices();
  const stage = useStage();
  const route = useSegments().join("/");
  const link = useCurrentLink(route);
  const detour = detourFrom(route, stage);
  const lastShownAt = useRef<Stage>(null);

  useEffect(() => {
    if (detour === null) {
      lastShownAt.current = stage;
      if (link === "/") void openStoredLink(storage);
      return;
    }
    // The screen that one member signed out on is no place to send the next.
    if (lastShownAt.current !== "ready" && isWorthReturningTo(link))
      void storage.setItem(LINK_KEY, link);
    if (router.canDismiss()) router.dismissAll();
    router.replace(detour);
  }, [detour, link, stage, storage]);

  return null;
}

function useCurrentLink(route: string): string {
  const pathname = usePathname();
  const params = Object.entries(useGlobalSearchParams<Record<string, string>>());
  const query = params.filter(([name]) => !route.includes(`[${name}]`));
  return query.length === 0 ? pathname : `${pathname}?${new URLSearchParams(query).toString()}`;
}

async function openStoredLink(storage: KeyValueStore): Promise<void> {
  const link = await storage.getItem(LINK_KEY);
  if (link === null) return;
  router.navigate(link);
  await storage.removeItem(LINK_KEY);
}
