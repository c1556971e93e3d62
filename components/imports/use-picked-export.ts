import type { Exercise } from "@samebar/core/catalogue/exercise";
import { Refusal } from "@samebar/core/contract/refusal";
import { NOT_UTF8 } from "@samebar/core/csv/not-utf8";
import { importsApi, type Answers, type Preview } from "@samebar/core/imports/contract";
import { MAX_FILE_BYTES, TOO_LARGE } from "@samebar/core/imports/limits";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "@/data/provider";
import { useServices } from "@/hooks/use-services";
import type { PickedFile } from "@/platform/files";

/** What the member has changed in a preview. */
export interface Choices {
  /** By the file's names. Null is an exercise of their own. */
  matches: Map<string, Exercise | null>;
  /** Switched on or off, by the exercise's name. */
  oneRepMaxes: Map<string, boolean>;
  oldLifts?: "use" | "skip";
}

export interface PickedExport {
  fileName: string;
  text: string;
  answers: Answers;
  preview: Preview;
  /** Kept with the file, so that they outlast an import that fails. */
  choices: Choices;
}

async function textOf(file: PickedFile): Promise<string> {
  if (file.bytes > MAX_FILE_BYTES) throw new Refusal("too_large", TOO_LARGE);
  return file.text().catch(() => Promise.reject(new Refusal("invalid", NOT_UTF8)));
}

/** The file that the member has picked, with the server's preview of it under their answers. */
export function usePickedExport() {
  const { files } = useServices();
  const { api } = useAccount();
  const [picked, setPicked] = useState<PickedExport | null>(null);

  const previewOf = (text: string, answers: Answers) =>
    api(importsApi.preview, { body: { text, ...answers } });

  const pick = useMutation({
    async mutationFn() {
      const file = await files.pick();
      if (!file) return;
      const text = await textOf(file).finally(file.discard);
      const preview = await previewOf(text, {});
      const choices: Choices = { matches: new Map(), oneRepMaxes: new Map() };
      setPicked({ fileName: file.name, text, answers: {}, preview, choices });
    },
  });

  const answer = useMutation({
    async mutationFn(answers: Answers) {
      if (!picked) return;
      const preview = await previewOf(picked.text, answers);
      setPicked((current) =>
        current?.text === picked.text ? { ...current, answers, preview } : current,
      );
    },
  });

  const choose = (change: Partial<Choices>) =>
    setPicked((current) => current && { ...current, choices: { ...current.choices, ...change } });

  return { picked, pick, answer, choose, discard: () => setPicked(null) };
}
