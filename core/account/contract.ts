import { endpoints } from "../contract/endpoint";
import { accountChanges, me, profile } from "./profile";

export const accountApi = endpoints({
  me: {
    method: "GET",
    path: "/me",
    summary: "My profile and preferences",
    topic: "account",
    response: me,
  },
  setUp: {
    method: "PUT",
    path: "/me/profile",
    summary: "Give my new account its profile",
    body: profile,
    changes: ["account"],
  },
  update: {
    method: "PATCH",
    path: "/me",
    summary: "Change parts of my profile or preferences",
    body: accountChanges,
    changes: ["account"],
  },
});
