import { customType, numeric, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const kilograms = () => numeric({ precision: 14, scale: 4, mode: "number" });

/** A `timestamptz` that code reads and writes as epoch milliseconds. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => "timestamp with time zone",
  toDriver: (ms) => new Date(ms).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});
