import type { Area } from "@samebar/core/gyms/area";
import { getBoundsOfDistance } from "geolib";

/** One box that covers the area, or two where it crosses the 180th meridian. Each has the centre. */
export function boxesAround({ center, radiusMeters }: Area) {
  // A metre more, because distances are rounded.
  const corners = getBoundsOfDistance(center, radiusMeters + 1);
  const [south, north] = corners.map(({ latitude }) => latitude);
  const [west = -180, east = 180] = corners.map(({ longitude }) => longitude);
  const box = { ...center, south, west, north, east };
  if (west <= east) return [box];
  // From beyond the meridian, a centre at 179° lies at -181°.
  const lon = (center.lon + 360) % 360;
  return [
    { ...box, lon, east: 180 },
    { ...box, lon: lon - 360, west: -180 },
  ];
}
