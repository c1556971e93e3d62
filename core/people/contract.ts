import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { id, lineOfText } from "../contract/fields";
import { fold } from "../text/fold";
import { person } from "./person";

export const MIN_NAME_SEARCH = 3;
export const nameSearch = lineOfText(0, 30).refine(
  (name) => fold(name).length >= MIN_NAME_SEARCH,
  `Type at least ${MIN_NAME_SEARCH} letters of their name.`,
);

const ofPerson = z.object({ personId: id });

export const peopleApi = endpoints({
  search: {
    method: "GET",
    path: "/people",
    summary: "A few members whose first or last name starts so",
    topic: "invites",
    query: z.object({ name: nameSearch }),
    response: z.array(person),
  },
  blocked: {
    method: "GET",
    path: "/blocks",
    summary: "The people I have blocked",
    topic: "invites",
    response: z.array(person),
  },
  block: {
    method: "PUT",
    path: "/blocks/:personId",
    summary: "Block a person",
    params: ofPerson,
    changes: ["invites", "gyms"],
  },
  unblock: {
    method: "DELETE",
    path: "/blocks/:personId",
    summary: "Unblock a person",
    params: ofPerson,
    changes: ["invites", "gyms"],
  },
});
