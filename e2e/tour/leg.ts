import type { BrowserContextOptions } from "@playwright/test";
import type { Unit } from "@samebar/core/weights/units";
import type { Member, World } from "@samebar/dev/testing/world";
import type { Guide } from "./guide";

export interface Outset {
  world: World;
  /** That of whoever holds the phone. */
  unit: Unit;
  open: (member: Member | null, path: string, options?: BrowserContextOptions) => Promise<Guide>;
}

/** A part of the tour that has a world and a phone of its own. */
export interface Leg {
  name: string;
  /** The files in `app/` at which it stops. */
  routes: string[];
  walk: (outset: Outset) => Promise<void>;
}
