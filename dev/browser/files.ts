import type { Files, Sharing } from "@/platform/files";
import { showBanner } from "./banner";

export const files: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, bytes: file.size, text: () => file.text() } : null);
      };
      input.click();
    }),
  async share({ name, mimeType, write }) {
    const pieces: string[] = [];
    await write((text) => pieces.push(text));
    const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // A download leaves no copy with the app.
  discardShared: () => undefined,
};

export const sharing: Sharing = {
  copy: (text) => navigator.clipboard.writeText(text),
  async share(message) {
    await navigator.clipboard.writeText(message);
    showBanner("Copied in place of the share sheet", message);
  },
};
