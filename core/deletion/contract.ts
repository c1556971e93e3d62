import { endpoints } from "../contract/endpoint";

export const deletionApi = endpoints({
  deleteAccount: { method: "DELETE", path: "/me", summary: "Delete my account and all its data" },
});
