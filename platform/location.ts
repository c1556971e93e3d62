import type { Position } from "@samebar/core/gyms/position";
import type { ComponentType } from "react";

export type Located =
  { status: "found"; position: Position } | { status: "denied" | "unavailable" };

export interface Locator {
  /** Whether `locate` would go ahead without a prompt. */
  isAllowed: () => Promise<boolean>;
  /** Asks for permission if needed. Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** May take long indoors: the caller sets the deadline. */
  locate: () => Promise<Located>;
}

export interface MapViewProps {
  center: Position;
  radiusMeters: number;
  /** Draws the circle that the radius makes. */
  outlinesArea?: boolean;
  pins: (Position & { id: string; title: string; highlighted?: boolean })[];
  scheme: "dark" | "light";
  onPinPress?: (id: string) => void;
  onPress?: (position: Position) => void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
