/** How far the person holding the phone has come. */
export type Stage = "signed-out" | "no-profile" | "ready";

const OPEN_TO_ALL = ["refer/[code]", "+not-found"];

/** Where to go instead of `route`, a file's path in `app/`. Null if it may be shown. */
export function detourFrom(route: string, stage: Stage): string | null {
  if (OPEN_TO_ALL.includes(route)) return null;
  switch (stage) {
    case "signed-out":
      return route === "sign-in" ? null : "/sign-in";
    case "no-profile":
      return route === "setup/profile" ? null : "/setup/profile";
    case "ready":
      if (route === "sign-in") return "/";
      return route === "setup/profile" ? "/setup/lifts" : null;
  }
}

/** Whether to come back to `link` after a detour. Home and the way there are reached anyway. */
export const isWorthReturningTo = (link: string): boolean =>
  !/^\/($|\?|sign-in|setup\/)/.test(link);
