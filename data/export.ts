import { exportApi, type SessionsPage } from "@samebar/core/export/contract";
import { CSV_HEADER, csvLines } from "@samebar/core/export/csv";
import { beginJson } from "@samebar/core/export/json";
import type { Unit } from "@samebar/core/weights/units";
import type { Api } from "./api";

export type ExportFormat = "csv" | "json";

interface ExportOrder {
  format: ExportFormat;
  unit: Unit;
  append: (text: string) => void;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Fetches a member's data page by page, and hands each on as the next piece of the file. */
export async function writeExport(
  api: Api,
  { format, unit, append, onProgress }: ExportOrder,
): Promise<void> {
  async function forEachPage(write: (page: SessionsPage) => void): Promise<void> {
    let after: string | undefined;
    for (let written = 0; ;) {
      const page = await api(exportApi.sessions, { query: { after } });
      write(page);
      if (page.remaining === 0) return;
      written += page.sessions.length;
      onProgress?.(written / (written + page.remaining));
      after = page.sessions.at(-1)?.id;
    }
  }

  if (format === "csv") {
    append(CSV_HEADER);
    await forEachPage((page) => append(csvLines(page, unit)));
  } else {
    const json = beginJson(await api(exportApi.sections), append);
    await forEachPage((page) => json.add(page));
    json.end();
  }
}
