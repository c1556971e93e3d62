import type { Position } from "@samebar/core/gyms/position";
import { fold } from "@samebar/core/text/fold";
import * as z from "zod";
import { centreOf, degrees, describe, fieldsOfObject, type Entry } from "./entry";

const reference = z.union([z.number(), z.string()]);
const point = z.object({ lat: degrees, lon: degrees });

/** As `out body`, `out center`, `out bb` or `out geom` writes it. */
const element = point.partial().extend({
  type: z
    .string()
    .transform(fold)
    .pipe(z.enum(["node", "way", "relation"])),
  id: reference,
  tags: z.record(z.string(), z.unknown()).optional(),
  center: point.optional(),
  bounds: z
    .object({ minlat: degrees, minlon: degrees, maxlat: degrees, maxlon: degrees })
    .optional(),
  geometry: z.array(point).optional(),
  nodes: z.array(reference).default([]),
  members: z.array(z.object({ type: z.string(), ref: reference })).default([]),
});
type Element = z.infer<typeof element>;

const idOf = ({ type, id }: Element) => `${type}/${id}`;

const partsOf = ({ type, nodes, members }: Element): string[] => {
  if (type === "way") return nodes.map((id) => `node/${id}`);
  if (type !== "relation") return [];
  return members.flatMap(({ type, ref }) => (type === "relation" ? [] : `${type}/${ref}`));
};

function outlineOf(found: Element | undefined, byId: Map<string, Element>): Position[] {
  if (!found) return [];
  const { lat, lon, center, bounds, geometry } = found;
  if (lat !== undefined && lon !== undefined) return [{ lat, lon }];
  if (center) return [center];
  if (!bounds) return geometry ?? partsOf(found).flatMap((id) => outlineOf(byId.get(id), byId));
  return [
    { lat: bounds.minlat, lon: bounds.minlon },
    { lat: bounds.maxlat, lon: bounds.maxlon },
  ];
}

export function* overpassEntries(listed: unknown[]): Generator<Entry> {
  const elements = listed.map((item) => element.safeParse(item).data);
  const readable = elements.filter((found) => found !== undefined);
  const byId = new Map(readable.map((found) => [idOf(found), found]));
  const parts = new Set(readable.flatMap(partsOf));

  for (const [index, found] of elements.entries()) {
    if (!found) {
      yield { where: `element ${index + 1}`, fault: "It is not an OpenStreetMap element." };
    } else if (found.tags || !parts.has(idOf(found))) {
      yield {
        where: idOf(found),
        position: centreOf(outlineOf(found, byId)),
        ...describe(fieldsOfObject({ ...found.tags, id: idOf(found) })),
      };
    }
  }
}
