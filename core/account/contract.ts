import { endpoints } from "../contract/endpoint";
import { me } from "./profile";

export const accountApi = endpoints({
  me: {
    method: "GET",
    path: "/me",
    summary: "My profile and preferences",
    topic: "account",
    response: me,
  },
});
