import * as z from "zod";
import { position } from "./position";

export const NEARBY_METERS = 5000;
const WIDEST_METERS = 30_000;

export const area = z.object({ center: position, radiusMeters: z.int().min(1).max(WIDEST_METERS) });
export type Area = z.infer<typeof area>;

/** How far a city's gyms lie from its centre: 8 km for Århus, 17 for Munich, 30 for London. */
export function cityRadiusMeters(population: number): number {
  const kilometres = Math.round(0.015 * Math.sqrt(population));
  return Math.min(Math.max(1000 * kilometres, NEARBY_METERS), WIDEST_METERS);
}
