import { importsApi } from "@samebar/core/imports/contract";
import { importHistory, SMALL_EXPORT } from "../../imports";
import { call, PERSONAL, SIGNED_IN } from "../entry";

export const entries = [
  call(importsApi.preview, SIGNED_IN, () => ({ body: SMALL_EXPORT })),
  call(importsApi.start, SIGNED_IN, () => ({ body: SMALL_EXPORT })),
  call(importsApi.list, SIGNED_IN),
  call(importsApi.undo, PERSONAL, async ({ world, owner }) => ({
    params: { importId: (await importHistory(world, owner)).id },
  })),
];
