import { deletionApi } from "@samebar/core/deletion/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { closeAccount } from "./close-account";
import { resumeErasing } from "./erase-account";
import { serveDeletionPage } from "./web-page";

export const deletionFeature: Feature = {
  routes: [route(deletionApi.deleteAccount, (ctx, { userId }) => closeAccount(ctx, userId))],
  sweeps: [sweep("resume-erasing-accounts", "minute", resumeErasing)],
  pages: serveDeletionPage,
};
