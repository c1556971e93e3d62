import * as z from "zod";
import { WRONG_VALUES } from "./values";

type Path = string[];

export interface Variant {
  /** Where the wrong value went, and which it was. */
  label: string;
  spoil: (valid: unknown) => unknown;
}

const isNested = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** Every place that the contract names, the optional ones too. A list has one: its first item. */
function placesIn(schema: z.core.JSONSchema._JSONSchema, at: Path = []): Path[] {
  if (typeof schema === "boolean") return [at];
  const { properties = {}, items = [], anyOf = [], oneOf = [], allOf = [] } = schema;
  return [
    at,
    ...Object.entries(properties).flatMap(([key, inner]) => placesIn(inner, [...at, key])),
    ...[items].flat().flatMap((inner) => placesIn(inner, [...at, "0"])),
    ...[...anyOf, ...oneOf, ...allOf].flatMap((inner) => placesIn(inner, at).slice(1)),
  ];
}

function changed(
  whole: unknown,
  [key, ...deeper]: Path,
  change: (old: unknown) => unknown,
): unknown {
  if (key === undefined) return change(whole);
  const parts = isNested(whole) ? whole : {};
  return Object.assign(key === "0" ? [] : {}, parts, {
    [key]: changed(parts[key], deeper, change),
  });
}

/** Ways to get one thing wrong: each wrong value in each place, and each value given twice. */
export function variantsOf(schema: z.ZodType): Variant[] {
  const places = placesIn(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }));
  return places.flatMap((place) => [
    {
      label: `${place.join(".")} twice`,
      spoil: (valid: unknown) => changed(valid, place, (old) => [old, old].flat()),
    },
    ...Object.entries(WRONG_VALUES).flatMap(([kind, values]) =>
      values.map((value, index) => ({
        label: `${place.join(".")} = ${kind}[${index}]`,
        spoil: (valid: unknown) => changed(valid, place, () => value),
      })),
    ),
  ]);
}
