import { writeExport, type ExportFormat } from "../../data/export";
import type { Member } from "./world";

/** The file that the member's phone would save. */
export async function exportFile(
  member: Member,
  format: ExportFormat,
  unit = member.me.unit,
): Promise<string> {
  const pieces: string[] = [];
  await writeExport(member.api, { format, unit, append: (piece) => pieces.push(piece) });
  return pieces.join("");
}
