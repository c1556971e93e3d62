import { readdirSync } from "node:fs";
import { resolve } from "node:path";

const NOT_FOUND = "+not-found";

/** Every screen's file in `app/`, such as `crews/[crewId]`. */
export const ROUTES = readdirSync(resolve(import.meta.dirname, "../../app"), {
  recursive: true,
  encoding: "utf8",
})
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => file.replace(/\.tsx$/, ""));

const pathOf = (route: string) => `/${route.replace(/\(.+\)\/(index)?/, "")}`;

export function routeAt(url: string): string {
  const { pathname } = new URL(url);
  const withParameter = pathname.replace(/[^/]+$/, "[");
  return (
    ROUTES.find((route) => pathOf(route) === pathname) ??
    ROUTES.find((route) => pathOf(route).startsWith(withParameter)) ??
    NOT_FOUND
  );
}
