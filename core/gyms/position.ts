import * as z from "zod";

const degrees = (name: string, limit: number) => {
  const error = `The ${name} must be a number from -${limit} to ${limit}.`;
  return z.number(error).min(-limit, error).max(limit, error);
};

export const position = z.object({ lat: degrees("latitude", 90), lon: degrees("longitude", 180) });
export type Position = z.infer<typeof position>;

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([-+NESW]?)${NUMBER}(E[-+]?\\d+)?(?:°(?:${NUMBER}['′](?:${NUMBER}(?:"|′′))?)?)?([NESW]?)$`,
);

/** Reads "-2.32", "-2,32", "2.32° W" or "2°19'12"W". Anything else is NaN. */
export function parseDegrees(text: string): number {
  const plain = text
    .normalize("NFKC")
    .replace(/\s/g, "")
    .replace(",", ".")
    .replace(/[−–]/, "-")
    .toUpperCase();
  const [, before, whole, exponent = "", minutes = 0, seconds = 0, after] = ANGLE.exec(plain) ?? [];
  const size = Number(`${whole}${exponent}`) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-SW]/.test(`${before}${after}`) ? -size : size;
}

// In this order, because a comma may also be a decimal mark and a space may precede N or E.
const PAIR_SEPARATORS = [/;/, /,\s+/, /,/, /\s+(?![NESW])/i];

function parsePosition(text: string): Position {
  const bare = text.replace(/[()]/g, "").trim();
  const splits = PAIR_SEPARATORS.map((separator) => bare.split(separator));
  const [lat = "", lon = ""] = splits.find((parts) => parts.length === 2) ?? [];
  return { lat: parseDegrees(lat), lon: parseDegrees(lon) };
}

/** Latitude and longitude as map apps copy them. */
export const typedPosition = z
  .string()
  .transform(parsePosition)
  .refine(
    (typed) => position.safeParse(typed).success,
    "Give its latitude and longitude, such as 56.1502, 10.2045.",
  );

export const formatPosition = ({ lat, lon }: Position) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export function formatDistance(meters: number): string {
  return meters < 1000 ? `${meters} m` : `${Number((meters / 1000).toFixed(1))} km`;
}
