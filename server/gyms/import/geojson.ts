import type { Position } from "@samebar/core/gyms/position";
import * as z from "zod";
import { centreOf, degrees, describe, fieldsOfObject, type Entry } from "./entry";

const shape = z.object({ coordinates: z.unknown().optional() });

const feature = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: shape.extend({ geometries: z.array(shape).optional() }).nullish(),
});

/** Points are `[lon, lat]`, nested as deep as the kind of shape needs. */
function pointsIn(coordinates: unknown): Position[] {
  if (!Array.isArray(coordinates)) return [];
  if (coordinates.every(Array.isArray)) return coordinates.flatMap(pointsIn);
  const [lon = NaN, lat = NaN] = coordinates.map((value) => degrees.safeParse(value).data);
  return [{ lat, lon }];
}

export function* geoJsonEntries(features: unknown[]): Generator<Entry> {
  for (const [index, item] of features.entries()) {
    const where = `feature ${index + 1}`;
    const { data } = feature.safeParse(item);
    if (!data) {
      yield { where, fault: "It is not a GeoJSON feature." };
      continue;
    }
    const { id, properties, geometry } = data;
    const shapes = geometry?.geometries ?? [geometry];
    const described = describe(fieldsOfObject(id ? { id, ...properties } : { ...properties }));
    yield {
      where: described.id ? `${where} (${described.id})` : where,
      position: centreOf(shapes.flatMap((part) => pointsIn(part?.coordinates))),
      ...described,
    };
  }
}
