import * as z from "zod";
import { endpoints } from "../contract/endpoint";
import { id, lineOfText } from "../contract/fields";
import { person } from "../people/person";
import { fold } from "../text/fold";
import { area } from "./area";
import { position } from "./position";

export const GYMS_PER_PAGE = 40;
export const MAX_GYMS_LISTED = 400;
export const MAX_SEARCH_LENGTH = 80;

export const gymName = lineOfText(0, 120).refine(
  (name) => fold(name) !== "",
  "A name needs a letter or a digit.",
);

const gymSummary = z.object({
  id,
  name: z.string(),
  address: z.string().nullable(),
  memberCount: z.int(),
});
export type GymSummary = z.infer<typeof gymSummary>;

const placedGym = gymSummary.extend({
  ...position.shape,
  /** Whom the row comes from. */
  credit: z.string(),
  approximate: z.boolean(),
});

const listedGym = placedGym.extend({ distanceMeters: z.int() });
export type ListedGym = z.infer<typeof listedGym>;

const gymList = z.object({ gyms: z.array(listedGym), hasMore: z.boolean() });
export type GymList = z.infer<typeof gymList>;

const gymDetail = placedGym.extend({
  /** The latest to choose it, after the viewer. */
  members: z.array(person),
  isMine: z.boolean(),
  mayRemove: z.boolean(),
});
export type GymDetail = z.infer<typeof gymDetail>;

const gymSearch = area.extend({
  name: lineOfText(0, MAX_SEARCH_LENGTH).default(""),
  limit: z.int().min(1).max(MAX_GYMS_LISTED).default(GYMS_PER_PAGE),
});
export type GymSearch = z.infer<typeof gymSearch>;

const city = area.extend({
  id: z.int(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
});
export type City = z.infer<typeof city>;

const newGym = z.object({
  name: gymName,
  position,
  /** Set once the member has seen the lookalikes. */
  anyway: z.boolean().default(false),
});
export type NewGym = z.infer<typeof newGym>;

const addition = z.object({ gymId: id.nullable(), lookalikes: z.array(listedGym) });
export type Addition = z.infer<typeof addition>;

const ofGym = z.object({ gymId: id });

export const gymsApi = endpoints({
  search: {
    method: "POST",
    path: "/gyms/search",
    summary: "The gyms around a position, nearest first",
    topic: "gyms",
    body: gymSearch,
    response: gymList,
  },
  cities: {
    method: "POST",
    path: "/cities/search",
    summary: "Places by name, which a region or country may follow",
    topic: "cities",
    body: z.object({ name: lineOfText(1, MAX_SEARCH_LENGTH) }),
    response: z.array(city),
  },
  detail: {
    method: "GET",
    path: "/gyms/:gymId",
    summary: "A gym and the members who chose it",
    topic: "gyms",
    params: ofGym,
    response: gymDetail,
  },
  add: {
    method: "POST",
    path: "/gyms",
    summary: "Add a missing gym, or learn of gyms that it may duplicate",
    body: newGym,
    response: addition,
    changes: ["gyms"],
  },
  remove: {
    method: "DELETE",
    path: "/gyms/:gymId",
    summary: "Remove a gym that I added and nobody else has chosen",
    params: ofGym,
    changes: ["gyms"],
  },
  mine: {
    method: "GET",
    path: "/me/gym",
    summary: "My gym",
    topic: "gyms",
    offline: true,
    response: z.object({ gym: gymSummary.nullable() }),
  },
  choose: {
    method: "PUT",
    path: "/me/gym",
    summary: "Make a gym mine, where others then see my name",
    body: ofGym,
    changes: ["gyms"],
  },
  clear: {
    method: "DELETE",
    path: "/me/gym",
    summary: "Have no gym",
    changes: ["gyms"],
  },
});
