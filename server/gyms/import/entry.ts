import { parseDegrees, type Position } from "@samebar/core/gyms/position";
import { fold } from "@samebar/core/text/fold";
import { getBounds } from "geolib";
import * as z from "zod";

/** One row of a file in any format, not yet checked. */
export interface Entry extends Partial<ReturnType<typeof describe>> {
  /** How to find it in the file, such as "line 7". */
  where: string;
  position?: Position;
  /** Why it can't be read at all. */
  fault?: string;
}

/** What columns, tags and properties are called, once folded and without spaces. The first wins. */
const LABELS = {
  id: ["id", "osmid", "gymid", "siteid", "facilityid", "placeid"],
  osmType: ["osmtype", "type"],
  name: ["name", "gymname", "sitename", "facilityname", "gym", "title", "nom", "nombre", "navn"],
  lat: ["lat", "latitude", "latitud", "y"],
  lon: ["lon", "lng", "long", "longitude", "longitud", "x"],
  street: ["addrstreet", "street", "streetaddress", "address"],
  houseNumber: ["addrhousenumber", "housenumber"],
  town: ["addrcity", "city", "town", "branch"],
  credit: ["credit", "attribution"],
};
type Field = keyof typeof LABELS;
export type Fields = (field: Field) => string | undefined;

const MEANS_EMPTY = /^(|-|#?n\/?a|null|none|nan)$/i;
const OSM_ID = /^(node|way|relation)\/\d+$/i;

/** The indexes of the labels that stand for each field, best first. */
export function locateFields(labels: string[]): Record<Field, number[]> {
  const keys = labels.map((label) => fold(label).replaceAll(" ", ""));
  const located = Object.entries(LABELS).map(([field, known]) => [
    field,
    known.map((label) => keys.indexOf(label)).filter((index) => index >= 0),
  ]);
  return Object.fromEntries(located) as Record<Field, number[]>;
}

export function fieldsOfRow(located: Record<Field, number[]>, cells: string[]): Fields {
  return (field) =>
    located[field].map((index) => cells[index] ?? "").find((cell) => !MEANS_EMPTY.test(cell));
}

export function fieldsOfObject(properties: Record<string, unknown>): Fields {
  const cells = Object.values(properties).map((value) =>
    typeof value === "string" || typeof value === "number" ? String(value).trim() : "",
  );
  return fieldsOfRow(locateFields(Object.keys(properties)), cells);
}

export function describe(field: Fields) {
  // A spreadsheet may write the id 12 as 12.0.
  const id = field("id")?.replace(/^(\d+)[.,]0$/, "$1");
  const street = field("street") && [field("street"), field("houseNumber")].join(" ").trim();
  return {
    id,
    osmId: [`${id}`, `${field("osmType")}/${id}`].find((text) => OSM_ID.test(text))?.toLowerCase(),
    name: field("name"),
    address: [street, field("town")].filter(Boolean).join(", "),
    credit: field("credit"),
  };
}

/** Some tools write JSON's numbers in quotation marks. */
export const degrees = z.union([z.number(), z.string().transform(parseDegrees)]);

/** The centre of an outline's bounding box. */
export function centreOf(outline: Position[]): Position | undefined {
  if (outline.length < 2) return outline[0];
  const { minLat, maxLat, minLng, maxLng } = getBounds(outline);
  const middle = (minLng + maxLng) / 2;
  const crosses180th = maxLng - minLng > 180;
  return {
    lat: (minLat + maxLat) / 2,
    lon: crosses180th ? middle + (middle > 0 ? -180 : 180) : middle,
  };
}
