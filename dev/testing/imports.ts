import type { RequestOf } from "@samebar/core/contract/endpoint";
import { importsApi, type HistoryImport } from "@samebar/core/imports/contract";
import { onlyRow } from "@samebar/server/db/database";
import type { Member, World } from "./world";

type StrongRow = [start: string, exercise: string, kg: number, reps: number, order?: string];

export function strongExport(rows: StrongRow[]): string {
  const lines = rows.map(
    ([start, exercise, kg, reps, order = "1"]) =>
      `${start},"Evening workout",1h 5m,"${exercise}",${order},${kg},${reps},0,0,,,`,
  );
  return `Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,Notes,Workout Notes,RPE\n${lines.join("\n")}`;
}

export const SMALL_EXPORT = {
  fileName: "strong.csv",
  text: strongExport([["2024-03-04 18:00:00", "Sled Push", 90, 10]]),
};

/** Imports a file, and resolves once it is stored or has failed. */
export async function importHistory(
  world: World,
  member: Member,
  order?: Partial<RequestOf<typeof importsApi.start>["body"]>,
): Promise<HistoryImport> {
  const { id } = await member.api(importsApi.start, { body: { ...SMALL_EXPORT, ...order } });
  await world.finishPendingWork();
  return onlyRow((await member.api(importsApi.list)).filter((listed) => listed.id === id));
}
