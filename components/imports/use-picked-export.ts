import { Refusal } from "@samebar/core/contract/refusal";
import { NOT_UTF8 } from "@samebar/core/csv/not-utf8";
import { importsApi, type Answers, type Preview } from "@samebar/core/imports/contract";
import { MAX_FILE_BYTES, TOO_LARGE } from "@samebar/core/imports/limits";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "@/data/provider";
import { useServices } from "@/hooks/use-services";

export interface PickedExport {
  fileName: string;
  text: string;
  answers: Answers;
  preview: Preview;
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
      if (file.bytes > MAX_FILE_BYTES) throw new Refusal("too_large", TOO_LARGE);
      const text = await file.text().catch(() => Promise.reject(new Refusal("invalid", NOT_UTF8)));
      setPicked({ fileName: file.name, text, answers: {}, preview: await previewOf(text, {}) });
    },
  });

  const answer = useMutation({
    async mutationFn(answers: Answers) {
      if (!picked) return;
      const preview = await previewOf(picked.text, answers);
      setPicked((current) => (current === picked ? { ...picked, answers, preview } : current));
    },
  });

  return { picked, pick, answer, discard: () => setPicked(null) };
}
