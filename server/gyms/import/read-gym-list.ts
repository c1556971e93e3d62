import { lineOfText } from "@samebar/core/contract/fields";
import { Refusal } from "@samebar/core/contract/refusal";
import { gymName } from "@samebar/core/gyms/contract";
import { gymNameKey } from "@samebar/core/gyms/lookalike";
import { formatPosition, position } from "@samebar/core/gyms/position";
import * as z from "zod";
import { csvEntries } from "./csv";
import type { Entry } from "./entry";
import { geoJsonEntries } from "./geojson";
import { overpassEntries } from "./overpass";

export interface Origin {
  /** Sets a file's own ids apart from those of other files. */
  source: string;
  credit?: string;
}

export interface Skipped {
  where: string;
  reason: string;
}

export type ImportedGym = ReturnType<typeof toGym>;

export const OSM = "osm";
const OSM_CREDIT = "© OpenStreetMap contributors (ODbL)";

const jsonList = z.object({
  type: z.unknown().optional(),
  features: z.array(z.unknown()).optional(),
  elements: z.array(z.unknown()).optional(),
  remark: z.string().optional(),
});

// What decoding leaves of bytes that are no UTF-8 text.
const isIntact = (text: string) => !text.includes("\uFFFD");

const usableEntry = z.object({
  id: lineOfText(1, 200).optional(),
  name: z.string("It has no name.").pipe(gymName.refine(isIntact, "It isn't UTF-8 text.")),
  position: z
    .object(position.shape, "It has no position.")
    .refine(({ lat, lon }) => lat !== 0 || lon !== 0, "Its position is 0, 0, which is open sea."),
  address: lineOfText(1, 200).refine(isIntact).nullable().catch(null),
  credit: lineOfText(1, 300).nullable().catch(null),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal("invalid", `This JSON is broken or cut off. ${String(error)}`);
  }
}

function entriesIn(text: string): Iterable<Entry> {
  if (!/\S/.test(text)) return [];
  if (!/^\s*(\{|\[\s*[{\]])/.test(text)) return csvEntries(text);
  const json = parseJson(text.trim());
  const { type, features, elements, remark } = jsonList.safeParse(json).data ?? {};
  if (remark?.includes("error"))
    throw new Refusal("invalid", `Overpass didn't finish this export: ${remark}`);
  if (elements) return overpassEntries(elements);
  if (features || type === "Feature") return geoJsonEntries(features ?? [json]);
  throw new Refusal(
    "invalid",
    "This is no gym list: the JSON has neither Overpass's “elements” nor GeoJSON's “features”.",
  );
}

function toGym({ osmId }: Entry, usable: z.infer<typeof usableEntry>, origin: Origin) {
  const { id, name, address, position, credit } = usable;
  const nameKey = gymNameKey(name);
  const ownId = id ?? `${nameKey} at ${formatPosition(position)}`;
  return {
    providerId: osmId ? `${OSM}:${osmId}` : `${origin.source}/${ownId}`.toLowerCase(),
    credit: credit ?? origin.credit ?? (osmId ? OSM_CREDIT : origin.source),
    name,
    nameKey,
    address,
    ...position,
  };
}

/** Reads Overpass JSON, GeoJSON or CSV. Refuses a file that holds no usable gym. */
export function readGymList(text: string, origin: Origin) {
  const gyms: ImportedGym[] = [];
  const skipped: Skipped[] = [];
  const firstSeen = new Map<string, string>();

  for (const entry of entriesIn(text)) {
    const { where, fault } = entry;
    const { data, error } = usableEntry.safeParse(entry);
    const gym = data && toGym(entry, data, origin);
    if (!gym) {
      skipped.push({ where, reason: fault ?? reasonFor(error) });
    } else if (firstSeen.has(gym.providerId)) {
      skipped.push({ where, reason: `It repeats ${firstSeen.get(gym.providerId)}.` });
    } else {
      firstSeen.set(gym.providerId, where);
      gyms.push(gym);
    }
  }
  if (gyms.length > 0) return { gyms, skipped };

  const [first] = skipped;
  throw new Refusal(
    "invalid",
    first
      ? `No row is a usable gym. The first, ${first.where}: ${first.reason}`
      : "The list is empty.",
  );
}

function reasonFor(error: z.ZodError | undefined): string {
  const explain = ({ code, path: [field], message }: z.core.$ZodIssue) =>
    field === "position" || code === "invalid_type"
      ? message
      : `Its ${String(field)} won't do. ${message}`;
  return (error?.issues ?? []).map(explain).join(" ");
}
