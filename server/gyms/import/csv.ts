import { Refusal } from "@samebar/core/contract/refusal";
import { readTable } from "@samebar/core/csv/table";
import { parseDegrees } from "@samebar/core/gyms/position";
import { describe, fieldsOfRow, locateFields, type Entry } from "./entry";

function recognise(names: string[]) {
  const located = locateFields(names);
  return [located.name, located.lat, located.lon].every(({ length }) => length > 0)
    ? located
    : undefined;
}

export function* csvEntries(text: string): Generator<Entry> {
  const table = readTable(text, recognise);
  if (!table) {
    throw new Refusal(
      "invalid",
      "This is no gym list: it is not JSON, and no row names the columns name, lat and lon.",
    );
  }
  for (const { line, cells } of table.rows) {
    const where = `line ${line}`;
    if (cells.slice(table.names.length).some(Boolean)) {
      yield { where, fault: "It has more cells than the header. Are quotation marks missing?" };
      continue;
    }
    const field = fieldsOfRow(table.layout, cells);
    const [lat, lon] = [field("lat"), field("lon")];
    const position = lat && lon ? { lat: parseDegrees(lat), lon: parseDegrees(lon) } : undefined;
    yield { where, position, ...describe(field) };
  }
}
